/** Text as it is compared and searched: no case, accents, apostrophes or repeated spaces. */
export function fold(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();
}

export function firstName(name: string): string {
  return name.trim().split(/\s+/)[0] ?? '';
}

export function initials(name: string): string {
  const letters = name
    .trim()
    .split(/\s+/)
    .map((word) => [...word][0] ?? '');
  return [letters[0], letters.length > 1 ? letters.at(-1) : ''].join('').toUpperCase();
}

/** What must each appear in a record for it to match. A phone number is one term, of digits. */
export function searchTerms(search: string): string[] {
  const isPhone = /^[\d\s()+.-]+$/.test(search);
  return (isPhone ? [search.replace(/\D/g, '')] : fold(search).split(' ')).filter(Boolean);
}

/** "(512) 555-0101". A number from abroad stays as it is stored. */
export function formatPhone(phone: string): string {
  return phone.replace(/^\+1(\d{3})(\d{3})(\d{4})$/, '($1) $2-$3');
}
