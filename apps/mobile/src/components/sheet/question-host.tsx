import type { ReactNode } from 'react';
import { useQuestion } from '@/store/question';
import { SheetModal } from './modal';
import { QuestionPanel } from './question-panel';

/** Shows what `ask` asks, unless an open sheet does. */
export function QuestionHost(): ReactNode {
  const { question, sheets } = useQuestion();
  if (!question || sheets.length > 0) return null;

  return (
    <SheetModal title={question.title} onClose={() => question.answer(false)}>
      <QuestionPanel {...question} />
    </SheetModal>
  );
}
