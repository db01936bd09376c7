import { useEffect, useId } from 'react';
import type { ReactNode } from 'react';
import { askToDiscard, useQuestion } from '@/store/question';
import { SheetModal } from './modal';
import { SheetPanel } from './panel';
import type { SheetProps } from './panel';
import { QuestionPanel } from './question-panel';

/** A bottom sheet. It is open for as long as it is rendered. */
export function Sheet({
  hasChanges,
  onClose,
  ...props
}: SheetProps & { hasChanges?: boolean }): ReactNode {
  const id = useId();
  const question = useQuestion((state) => (state.sheets.at(-1) === id ? state.question : null));
  useEffect(() => {
    useQuestion.setState(({ sheets }) => ({ sheets: [...sheets, id] }));
    return () =>
      useQuestion.setState(({ sheets }) => ({ sheets: sheets.filter((open) => open !== id) }));
  }, [id]);
  async function close(): Promise<void> {
    if (!hasChanges || (await askToDiscard())) onClose();
  }
  // A question shares the sheet's modal, since iOS can hang when two stacked modals close together.
  return (
    <SheetModal
      title={question?.title ?? props.title}
      onClose={question ? () => question.answer(false) : close}
    >
      <SheetPanel {...props} isHidden={question !== null} onClose={close} />
      {question && <QuestionPanel {...question} />}
    </SheetModal>
  );
}
