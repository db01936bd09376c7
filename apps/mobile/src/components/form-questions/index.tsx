import { answerProblems, MAX_ANSWER_LENGTH, optionsOf } from '@fullchair/domain';
import type { Answers, FormContent } from '@fullchair/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChipField, optionsFrom } from '@/components/chips';
import { SignatureField } from '@/components/signature';
import { Text } from '@/components/text';
import { TextField } from '@/components/text-field';
import type { Bound } from '@/hooks/common/use-schema-form';

interface FormQuestionsProps extends Bound<Answers> {
  form: FormContent;
  /** Once the person has tried to go on. */
  showsProblems?: boolean;
}

export function FormQuestions({
  form,
  value: answers,
  onChange,
  showsProblems,
}: FormQuestionsProps): ReactNode {
  const { t } = useTranslation();
  const problems = showsProblems ? answerProblems(form.fields, answers) : {};
  return (
    <View className="gap-4">
      {form.intro ? <Text>{form.intro}</Text> : null}
      {form.fields.map((field) => {
        const bound = {
          label: field.required ? field.label : t('forms.optional', { label: field.label }),
          value: answers[field.id] ?? '',
          error: problems[field.id],
          onChange: (answer: string) => onChange({ ...answers, [field.id]: answer }),
        };
        if (field.type === 'signature') return <SignatureField key={field.id} {...bound} />;
        if (field.type === 'text')
          return <TextField key={field.id} maxLength={MAX_ANSWER_LENGTH} {...bound} />;
        return (
          <ChipField key={field.id} options={optionsFrom(optionsOf(field), String)} {...bound} />
        );
      })}
    </View>
  );
}
