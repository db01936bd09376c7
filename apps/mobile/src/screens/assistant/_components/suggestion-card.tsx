import { formatDate, found, MAX_MESSAGE_LENGTH } from '@fullchair/domain';
import type { Suggestion } from '@fullchair/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '@/components/action-button';
import { BarChart } from '@/components/bar-chart';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Hint, Text } from '@/components/text';
import { TextField } from '@/components/text-field';
import { useApiMutation } from '@/hooks/services/api/use-api-mutation';
import { notify, notifyFailure } from '@/lib/notify';
import { composeText } from '@/lib/other-apps';
import { paths } from '@/lib/paths';
import { useDraft } from '@/store/progress';
import { ask } from '@/store/question';

function Draft({
  suggestion: { id, draftText, channel, phone },
  dismiss,
}: {
  suggestion: Suggestion;
  dismiss: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useDraft(`suggestion ${id}`, draftText);
  const textsTo = channel === 'sms' ? phone : null;
  const send = useApiMutation('sendSuggestion', {
    onSuccess() {
      if (!textsTo) notify(t('assistant.sent'));
      setText(null);
    },
    // A refusal withdraws the card, so its reason can't be shown on it.
    onError: notifyFailure,
  });

  async function sendDraft(): Promise<void> {
    if (textsTo) {
      composeText(textsTo, text);
      // The SMS app does not report whether the text was sent.
      const isSent = await ask({
        title: t('assistant.textSentTitle'),
        message: t('assistant.textSentDetail'),
        yes: t('assistant.textSentYes'),
      });
      if (!isSent) return;
    }
    send.mutate({ id, text });
  }
  return (
    <>
      <TextField
        multiline

        label={t('assistant.draft')}
        maxLength={MAX_MESSAGE_LENGTH}
        value={text}
        onChange={setText}
      />
      <View className="flex-row items-start gap-2">
        {dismiss}
        <ActionButton
          isSmall
          className="flex-1"
          label={textsTo ? t('messages.openTexts') : t('messages.send')}
          isBusy={send.isPending}
          closedBecause={channel === 'none' && t('assistant.noContact')}
          onPress={sendDraft}
        />
      </View>
    </>
  );
}

export function SuggestionCard({ suggestion }: { suggestion: Suggestion }): ReactNode {
  const { t } = useTranslation();
  const { id, type, title, body, serviceId, forecast } = suggestion;
  const remove = useApiMutation('dismissSuggestion');
  const dismiss = (
    <ActionButton
      isSmall
      look="outline"
      className="flex-1"
      label={t('assistant.dismiss')}
      mutation={remove}
      onPress={() => remove.mutate({ id })}
    />
  );
  const weeks = forecast?.weeks.map(({ from, bookedCents, likelyCents }) => {
    const tick = formatDate(from, 'short');
    return { tick, likelyCents, cents: bookedCents, name: t('assistant.weekOf', { date: tick }) };
  });
  return (
    <Card>
      <View className="gap-1">
        <Text variant="tag" tone="accent">
          {t(`names.suggestion.${type}`)}
        </Text>
        <Text variant="subheading" role="heading" aria-level={2}>
          {title}
        </Text>
        <Hint>{body}</Hint>
      </View>
      {suggestion.draftText ? <Draft suggestion={suggestion} dismiss={dismiss} /> : null}
      {type === 'pricing' && (
        <View className="flex-row items-start gap-2">
          {dismiss}
          <Button
            isSmall
            className="flex-1"
            label={t('assistant.editPrice')}
            onPress={() => router.push(paths.service(found(serviceId)))}
          />
        </View>
      )}
      {weeks?.some(({ cents, likelyCents }) => cents + likelyCents > 0) && (
        <BarChart bars={weeks} caption={t('assistant.legend')} />
      )}
    </Card>
  );
}
