import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Body, Screen } from '@/components/screen';
import { SignInForm } from '@/components/sign-in-form';
import { Text } from '@/components/text';

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <Body>
        <Text variant="title" role="heading">
          {t('welcome.signInTitle')}
        </Text>
        <SignInForm />
      </Body>
    </Screen>
  );
}
