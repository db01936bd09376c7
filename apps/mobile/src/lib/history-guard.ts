/** A phone has no browser history, so the navigator sees every way of leaving a screen. */
export function guardHistory(_confirmLeave: () => Promise<boolean>): () => void {
  return () => undefined;
}
