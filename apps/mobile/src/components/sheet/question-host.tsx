import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { useQuestion } from '@/store/question';
import { SheetPanel } from './panel';

/** Shows what `ask` asks. iOS can present a modal only from the topmost one, so each sheet has a host. */
export function QuestionHost({ within }: { within?: string }): ReactNode {
  const { t } = useTranslation();
  const { question, sheets } = useQuestion();
  if (!question || sheets.at(-1) !== within) return null;
  const { title, message, yes, isDestructive, answer } = question;
  const footer = (
    <>
      <Button
        label={yes}
        look={isDestructive ? 'destructive' : 'primary'}
        onPress={() => answer(true)}
      />
      <Button label={t('common.notNow')} look="quiet" onPress={() => answer(false)} />
    </>
  );
  return (
    <SheetPanel title={title} detail={message} footer={footer} onClose={() => answer(false)} />
  );
}
