import { useEffect } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '@/components/button';
import { useAnnouncement } from '@/hooks/common/use-announcement';
import type { OpenQuestion } from '@/store/question';
import { SheetPanel } from './panel';

export function QuestionPanel({
  title,
  message,
  yes,
  isDestructive,
  answer,
}: OpenQuestion): ReactNode {
  const { t } = useTranslation();
  useAnnouncement(title);
  useEffect(() => Keyboard.dismiss(), []);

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
