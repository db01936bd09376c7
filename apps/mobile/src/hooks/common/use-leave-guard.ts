import { useFocusEffect, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useCallback, useRef } from 'react';
import { guardHistory } from '@/lib/history-guard';
import { goBack } from '@/lib/navigation';
import { askToDiscard } from '@/store/question';

/** Asks before unsaved typing is lost. What it returns leaves without asking, after a save. */
export function useLeaveGuard(
  hasChanges: boolean,
): (fallback: string, go?: (path: string) => void) => void {
  const navigation = useNavigation();
  const mayLeave = useRef(false);
  // Both guards can see the same departure, so a yes is remembered.
  const confirmLeave = useCallback(async (): Promise<boolean> => {
    mayLeave.current ||= await askToDiscard();
    return mayLeave.current;
  }, []);

  usePreventRemove(hasChanges, async ({ data }) => {
    // `source` defaults to this screen, which a parent navigator could not find to replace.
    if (await confirmLeave()) navigation.dispatch({ source: undefined, ...data.action });
  });
  useFocusEffect(
    useCallback(() => {
      mayLeave.current = false;
      return hasChanges ? guardHistory(confirmLeave) : undefined;
    }, [hasChanges, confirmLeave]),
  );

  return (path, go = goBack) => {
    mayLeave.current = true;
    go(path);
  };
}
