import { useQueryClient } from '@tanstack/react-query';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '@/components/action-button';
import { Field } from '@/components/field';
import { Body, Footer, Screen } from '@/components/screen';
import { Hint, Text } from '@/components/text';
import { TextField } from '@/components/text-field';
import { Touchable } from '@/components/touchable';
import { useSchemaForm } from '@/hooks/common/use-schema-form';
import { endSession } from '@/hooks/services/api/use-api';
import { useApiMutation } from '@/hooks/services/api/use-api-mutation';
import { aboutYouForm } from '@/validations/profile';
import clientArt from '@assets/people/role-client.webp';
import proArt from '@assets/people/role-pro.webp';

export function AboutYouScreen(): ReactNode {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const form = useSchemaForm(aboutYouForm, { displayName: '' });
  const save = useApiMutation('updateMe');
  const role = form.field('activeRole');
  const cards = [
    { value: 'pro', art: proArt, title: t('welcome.pro'), detail: t('welcome.proDetail') },
    {
      value: 'client',
      art: clientArt,
      title: t('welcome.client'),
      detail: t('welcome.clientDetail'),
    },
  ] as const;

  return (
    <Screen onBack={() => endSession(queryClient)}>
      <Body>
        <Text variant="title" role="heading">
          {t('welcome.aboutYou')}
        </Text>
        <TextField
          label={t('welcome.yourName')}
          autoComplete="name"
          autoCapitalize="words"
          {...form.field('displayName')}
        />
        <Field label={t('welcome.whatFor')} error={role.error}>
          <View role="radiogroup" aria-label={t('welcome.whatFor')} className="gap-3">
            {cards.map(({ value, art, title, detail }) => (
              <Touchable
                key={value}
                role="radio"
                aria-checked={role.value === value}
                onPress={() => role.onChange(value)}
                className={`flex-row items-end overflow-hidden rounded-card border pl-5 ${role.value === value ? 'border-brand bg-brandTint' : 'border-outline'}`}
              >
                <View className="flex-1 gap-1 self-center py-5">
                  <Text variant="heading">{title}</Text>
                  <Hint>{detail}</Hint>
                </View>
                <Image
                  accessibilityLabel=""
                  source={art}
                  style={{ width: 124, height: 124, marginTop: 14 }}
                />
              </Touchable>
            ))}
          </View>
        </Field>
      </Body>
      <Footer>
        <ActionButton
          label={t('common.continue')}
          mutation={save}
          onPress={form.submit(save.mutateAsync)}
        />
      </Footer>
    </Screen>
  );
}
