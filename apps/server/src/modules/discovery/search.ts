import { searchTerms, TRADES } from '@fullchair/domain';
import type { Trade } from '@fullchair/domain';
import { inArray, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import { businesses } from '../../db/tables/businesses';
import type { ServiceRow } from '../../db/tables/businesses';

const TRADE_KEYWORDS: Record<Trade, string> = {
  barber: 'barbershop haircut',
  hairstylist: 'hairstylist hairdresser haircut salon',
  nail_tech: 'nail technician manicure salon',
  esthetician: 'aesthetician skincare facial spa',
  makeup_artist: 'makeup make-up artist',
  massage_therapist: 'massage therapist spa',
  tattoo_artist: 'tattoo artist studio',
  trainer: 'personal trainer training fitness gym',
};

/** Drops plural endings. A term matches as a substring, so dropping too much loses no match. */
export function parseSearch(search: string): string[] {
  return searchTerms(search).map((term) => term.replace(/(?<=.{3})e?s$/, ''));
}

export function matchSearchTerm(term: string): SQL {
  const trades = TRADES.filter((trade) => TRADE_KEYWORDS[trade].includes(term));
  // With `exists`, the planner may hash the services of every business in place of these few.
  return sql`(strpos(businesses.name_key, ${term}) > 0 or ${inArray(businesses.trade, trades)} or (
    select bool_or(strpos(services.name_key || ' ' || services.category, ${term}) > 0)
    from services where business_id = businesses.id and active))`;
}

/** A term in the service's name counts for more than one in its category. */
export function scoreService({ nameKey, category }: ServiceRow, terms: string[]): number {
  const countMatches = (text: string): number => terms.filter((term) => text.includes(term)).length;
  return 2 * countMatches(nameKey) + countMatches(category);
}
