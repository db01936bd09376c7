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
  const isSaved = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    if (!isSaved.current && !(await askToDiscard())) return;
    // `source` defaults to this screen, which a parent navigator could not find to replace.
    navigation.dispatch({ source: undefined, ...data.action });
  });
  useFocusEffect(
    useCallback(() => (hasChanges ? guardHistory(askToDiscard) : undefined), [hasChanges]),
  );

  return (path, go = goBack) => {
    isSaved.current = true;
    go(path);
  };
}
