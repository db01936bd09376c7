import { useEffect, useEffectEvent, useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/action-button';
import { Sheet } from '@/components/sheet';
import { SignInForm } from '@/components/sign-in-form';
import { TextField } from '@/components/text-field';
import { useSchemaForm } from '@/hooks/common/use-schema-form';
import { useMe } from '@/hooks/services/account/use-me';
import { useApiMutation } from '@/hooks/services/api/use-api-mutation';
import { nameForm } from '@/validations/profile';

function NameForm(): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm(nameForm, { displayName: '' });
  const save = useApiMutation('updateMe');
  const submit = form.submit((name) => save.mutateAsync({ ...name, activeRole: 'client' }));
  return (
    <>
      <TextField
        label={t('welcome.yourName')}
        autoFocus
        autoComplete="name"
        autoCapitalize="words"
        onSubmitEditing={submit}
        {...form.field('displayName')}
      />
      <ActionButton label={t('common.continue')} mutation={save} onPress={submit} />
    </>
  );
}

/** Signs a guest in over the screen that they are on, so nothing they chose is lost, and then goes on. */
export function useJoinFirst(then: () => void): { start(): void; sheet: ReactNode } {
  const { t } = useTranslation();
  const me = useMe();
  const [isJoining, setJoining] = useState(false);
  const isMember = Boolean(me?.displayName);

  const goOn = useEffectEvent(then);
  useEffect(() => void (isJoining && isMember && goOn()), [isJoining, isMember]);

  const title = me ? t('welcome.whatName') : t('welcome.confirmEmail');
  return {
    start: () => (isMember ? then() : setJoining(true)),
    sheet: isJoining && !isMember && (
      <Sheet title={title} onClose={() => setJoining(false)}>
        {me ? <NameForm /> : <SignInForm />}
      </Sheet>
    ),
  };
}
