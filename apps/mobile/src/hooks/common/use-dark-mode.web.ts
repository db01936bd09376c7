import { create } from 'zustand';

// Chromium drops a query's change event when `matches` is read just before it is due.
// React Native for Web reads its own query on every render, so this one is read only once.
const query = window.matchMedia('(prefers-color-scheme: dark)');
const useThemeStore = create(() => ({ isDark: query.matches }));
query.addEventListener('change', ({ matches }) => useThemeStore.setState({ isDark: matches }));

export function useDarkMode(): boolean {
  return useThemeStore().isDark;
}
