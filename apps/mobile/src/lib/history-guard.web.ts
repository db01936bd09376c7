/**
 * Asks before the browser's Back, Forward, reload or close, which the navigator can't prevent.
 * Returns a function that removes the guard.
 */
export function guardHistory(confirmLeave: () => Promise<boolean>): () => void {
  const controller = new AbortController();
  const { signal } = controller;

  async function handleNavigation(event: NavigateEvent): Promise<void> {
    if (event.navigationType !== 'traverse' || !event.cancelable) return;
    event.preventDefault();
    if (!(await confirmLeave())) return;
    controller.abort();
    window.navigation.traverseTo(event.destination.key);
  }

  window.addEventListener('beforeunload', (event) => event.preventDefault(), { signal });
  // Browsers from before 2026 may lack the Navigation API.
  window.navigation?.addEventListener('navigate', handleNavigation, { signal });
  return () => controller.abort();
}
