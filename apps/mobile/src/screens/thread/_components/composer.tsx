import { MAX_MESSAGE_LENGTH } from '@fullchair/domain';
import type { Thread } from '@fullchair/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { Footer } from '@/components/screen';
import { Hint } from '@/components/text';
import { BareInput, FOCUS_RING } from '@/components/text-field';
import { useDisabledReason } from '@/hooks/common/use-disabled-reason';
import { composeText } from '@/lib/other-apps';
import { useDraft } from '@/store/progress';

export function Composer({
  draftKey,
  thread,
  onSend,
}: {
  draftKey: string;
  thread: Thread;
  onSend(text: string): void;
}): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useDraft(draftKey);
  const textsTo = thread.channel === 'sms' ? thread.phone : null;
  const sendProblem = useDisabledReason(thread.closedBecause);
  const reason = textsTo ? undefined : sendProblem;
  const left = MAX_MESSAGE_LENGTH - text.length;

  const send = (): void => {
    if (textsTo) return composeText(textsTo, text);
    onSend(text);
    setText(null);
  };
  return (
    <Footer>
      <View className="flex-row items-end gap-2">
        <View className={`flex-1 flex-row rounded-[23px] bg-panel px-4 ${FOCUS_RING}`}>
          <BareInput
            multiline
            aria-label={t('messages.message')}
            placeholder={t('messages.message')}
            value={text}
            onChangeText={setText}
            maxLength={MAX_MESSAGE_LENGTH}
            numberOfLines={Math.min(5, text.split('\n').length + Math.floor(text.length / 26))}
            className="max-h-32"
          />
        </View>
        <Button
          isSmall
          label={textsTo ? t('messages.openTexts') : t('messages.send')}
          isDisabled={Boolean(reason) || text.trim() === ''}
          onPress={send}
        />
      </View>
      {textsTo ? <Hint>{t('messages.smsNote')}</Hint> : null}
      {reason ? <Hint className="text-center">{reason}</Hint> : null}
      {left < 100 && <Hint>{t('messages.left', { count: left })}</Hint>}
    </Footer>
  );
}
