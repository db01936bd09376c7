import { CODE_LENGTH, contract, SECOND } from '@fullchair/domain';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '@/components/action-button';
import { Button } from '@/components/button';
import { Hint, Text } from '@/components/text';
import { TextField } from '@/components/text-field';
import { useElapsed } from '@/hooks/common/use-elapsed';
import { useSchemaForm } from '@/hooks/common/use-schema-form';
import { useStartSession } from '@/hooks/services/account/use-start-session';
import { useApiMutation } from '@/hooks/services/api/use-api-mutation';
import type { ApiMutation } from '@/hooks/services/api/use-api-mutation';
import { describeError } from '@/lib/errors';

interface SentCode {
  email: string;
  at: number;
  resendInSeconds: number;
}

function createSentCode(email: string, resendInSeconds: number): SentCode {
  return { email: email.trim(), at: Date.now(), resendInSeconds };
}

function CodeStep({
  sent,
  resend,
  onOtherEmail,
}: {
  sent: SentCode;
  resend: ApiMutation<'requestCode'>;
  onOtherEmail(): void;
}): ReactNode {
  const { t } = useTranslation();
  const { email } = sent;
  const [code, setCode] = useState('');
  const verify = useApiMutation('verifyCode', { onSuccess: useStartSession('code') });
  const wait = Math.ceil(sent.resendInSeconds - useElapsed(sent.at, SECOND) / SECOND);

  const type = (typed: string): void => {
    const digits = typed.replace(/\D/g, '').slice(0, CODE_LENGTH);
    setCode(digits);
    if (digits.length === CODE_LENGTH && digits !== code) verify.mutate({ email, code: digits });
  };
  return (
    <View className="gap-4">
      <Text tone="muted">{t('welcome.codeSent', { email })}</Text>
      <TextField
        label={t('welcome.code')}
        value={code}
        onChange={type}
        error={verify.error ? describeError(verify.error) : undefined}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
      />
      <ActionButton
        label={t('welcome.signIn')}
        isBusy={verify.isPending}
        onPress={() => verify.mutate({ email, code })}
      />
      <View>
        {wait > 0 ? (
          <Hint className="py-3 text-center">{t('welcome.resendIn', { wait })}</Hint>
        ) : (
          <ActionButton
            look="quiet"
            label={t('welcome.resend')}
            mutation={resend}
            onPress={() => resend.mutate({ email })}
          />
        )}
        <Button look="quiet" label={t('welcome.otherEmail')} onPress={onOtherEmail} />
      </View>
    </View>
  );
}

export function SignInForm(): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm(contract.requestCode.input, { email: '' });
  const [sent, setSent] = useState<SentCode>();

  const request = useApiMutation('requestCode', {
    onSuccess: ({ resendInSeconds }) => setSent(createSentCode(form.values.email, resendInSeconds)),
  });
  const send = form.submit(request.mutateAsync);

  if (sent)
    return <CodeStep sent={sent} resend={request} onOtherEmail={() => setSent(undefined)} />;
  return (
    <View className="gap-4">
      <Text tone="muted">{t('welcome.noPassword')}</Text>
      <TextField
        label={t('welcome.email')}
        autoFocus
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        onSubmitEditing={send}
        {...form.field('email')}
      />
      <ActionButton label={t('welcome.sendCode')} mutation={request} onPress={send} />
      <Button
        look="quiet"
        label={t('welcome.haveCode')}
        onPress={form.submit(({ email }) => {
          request.reset();
          setSent(createSentCode(email, 0));
        })}
      />
    </View>
  );
}
