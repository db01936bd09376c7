import type { FormResponse } from '@fullchair/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Signature } from '@/components/signature';
import { Hint, Text } from '@/components/text';

export function FormAnswers({
  form: { intro, fields, answers },
}: {
  form: FormResponse;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="gap-3">
      {intro ? <Text variant="small">{intro}</Text> : null}
      {fields.map(({ id, label, type }) => {
        const answer = answers?.[id];
        return (
          <View key={id}>
            <Hint>{label}</Hint>
            {answer && type === 'signature' ? (
              <Signature label={label} value={answer} />
            ) : (
              <Text>{answer || t('forms.noAnswer')}</Text>
            )}
          </View>
        );
      })}
    </View>
  );
}
