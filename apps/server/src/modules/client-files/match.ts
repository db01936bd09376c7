import { createHash, randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { clients } from '../../db/tables/clients';
import type { ClientRow } from '../../db/tables/clients';
import type { ImportedPerson } from '../../db/tables/imports';
import type { Context } from '../../platform/context';

export interface Draft extends Pick<
  ClientRow,
  'id' | 'name' | 'nameKey' | 'email' | 'phone' | 'isBlocked' | 'imported'
> {
  notes: string[];
  isNew: boolean;
}

interface Matching {
  added: ImportedPerson[];
  existing: ImportedPerson[];
  /** Every record to write, as it should then be. */
  drafts: Draft[];
}

/** A name with an email, a name with a phone, or a name with neither. */
function listMatchKeys({
  nameKey,
  email,
  phone,
}: Pick<Draft, 'nameKey' | 'email' | 'phone'>): string[] {
  const contacts = email || phone ? [email, phone].filter(Boolean) : [''];
  return contacts.map((contact) => `${nameKey}\n${contact}`);
}

function mergeIntoDraft(draft: Draft, person: ImportedPerson): void {
  draft.email ??= person.email;
  draft.phone ??= person.phone;
  draft.isBlocked ||= person.isBlocked;
  draft.imported = person.history ?? draft.imported;
  draft.notes.push(...person.notes);
}

/** A version 8 UUID that is the same each time `businessId` imports the exported record. */
function deriveClientId(businessId: string, exportedId: string): string {
  const hash = createHash('sha256')
    .update(businessId + exportedId)
    .digest('hex');
  return hash.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}

/** Sorts people into new and already here. A second row for someone counts as already here. */
export async function matchPeople(
  ctx: Context,
  businessId: string,
  people: ImportedPerson[],
): Promise<Matching> {
  const { id, name, nameKey, email, phone, isBlocked, imported } = clients;
  const rows = await ctx.db
    .select({ id, name, nameKey, email, phone, isBlocked, imported })
    .from(clients)
    .where(eq(clients.businessId, businessId))
    .orderBy(clients.createdAt, clients.id);

  const known = new Map<string, Draft>();
  const indexDraft = (draft: Draft): void =>
    listMatchKeys(draft).forEach((key) => known.set(key, known.get(key) ?? draft));
  const storedById = new Map<string | null, Draft>(
    rows.map((row) => [row.id, { ...row, notes: [], isNew: false }]),
  );
  storedById.forEach(indexDraft);

  const [added, existing, drafts] = [
    [] as ImportedPerson[],
    [] as ImportedPerson[],
    new Set<Draft>(),
  ];
  const seenExportedIds = new Set<string | null>();
  for (const person of people) {
    // The totals in this business's own export already hold its bookings, and would count twice.
    if (storedById.has(person.exportedId)) {
      existing.push(person);
      continue;
    }
    // A row that was copied in a spreadsheet repeats another row's `exportedId`.
    const exportedId = seenExportedIds.has(person.exportedId) ? null : person.exportedId;
    seenExportedIds.add(exportedId);
    const clientId = exportedId ? deriveClientId(businessId, exportedId) : randomUUID();
    const match =
      storedById.get(clientId) ??
      listMatchKeys(person)
        .map((key) => known.get(key))
        .find(Boolean);
    const draft = match ?? { ...person, id: clientId, imported: null, notes: [], isNew: true };
    (match ? existing : added).push(person);
    mergeIntoDraft(draft, person);
    // Rows of an export were separate records, however alike, and so stay separate.
    if (!person.exportedId) indexDraft(draft);
    drafts.add(draft);
  }
  return { added, existing, drafts: [...drafts] };
}
