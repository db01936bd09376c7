/** Each trade's service categories. Prices are compared only within one trade and category. */
const CATEGORIES_BY_TRADE = {
  barber: ['haircut', 'beard', 'cut_and_beard', 'shave', 'kids', 'other'],
  hairstylist: ['haircut', 'color', 'highlights', 'styling', 'braids', 'treatment', 'other'],
  nail_tech: ['manicure', 'gel', 'extensions', 'pedicure', 'nail_art', 'other'],
  esthetician: ['facial', 'peel', 'waxing', 'brows', 'lashes', 'other'],
  makeup_artist: ['event', 'bridal', 'lesson', 'other'],
  massage_therapist: ['relaxation', 'deep_tissue', 'sports', 'prenatal', 'other'],
  tattoo_artist: ['flash', 'custom', 'touch_up', 'other'],
  trainer: ['one_on_one', 'assessment', 'mobility', 'other'],
} as const;

export type Trade = keyof typeof CATEGORIES_BY_TRADE;
export type Category = (typeof CATEGORIES_BY_TRADE)[Trade][number];

export const TRADES = Object.keys(CATEGORIES_BY_TRADE) as Trade[];
export const CATEGORIES: Category[] = [...new Set(Object.values(CATEGORIES_BY_TRADE).flat())];

export function categoriesOf(trade: Trade): readonly [Category, ...Category[]] {
  return CATEGORIES_BY_TRADE[trade];
}

/** A tattoo can't start without signed consent and an ID check. */
export function needsPaperwork(trade: Trade): boolean {
  return trade === 'tattoo_artist';
}
