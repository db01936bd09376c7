import { useEffect, useId } from 'react';
import type { ReactNode } from 'react';
import { askToDiscard, useQuestion } from '@/store/question';
import { SheetPanel } from './panel';
import type { SheetProps } from './panel';
import { QuestionHost } from './question-host';

/** A bottom sheet. It is open for as long as it is rendered. */
export function Sheet({
  hasChanges,
  onClose,
  ...props
}: SheetProps & { hasChanges?: boolean }): ReactNode {
  const id = useId();
  useEffect(() => {
    useQuestion.setState(({ sheets }) => ({ sheets: [...sheets, id] }));
    return () =>
      useQuestion.setState(({ sheets }) => ({ sheets: sheets.filter((open) => open !== id) }));
  }, [id]);
  async function close(): Promise<void> {
    if (!hasChanges || (await askToDiscard())) onClose();
  }
  return <SheetPanel {...props} onClose={close} overlay={<QuestionHost within={id} />} />;
}
