import { formInput, starterForm } from '@fullchair/domain';
import type { Answers, FormContent, Output } from '@fullchair/domain';
import { randomUUID } from 'expo-crypto';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { FormQuestions } from '@/components/form-questions';
import { Loaded } from '@/components/loaded';
import { RemoveButton } from '@/components/remove-button';
import { Body, Footer, Screen } from '@/components/screen';
import { Sheet } from '@/components/sheet';
import { SubmitButton } from '@/components/submit-button';
import { TextField } from '@/components/text-field';
import { useLeaveGuard } from '@/hooks/common/use-leave-guard';
import { useSchemaForm } from '@/hooks/common/use-schema-form';
import { useApiMutation } from '@/hooks/services/api/use-api-mutation';
import { useApiQuery } from '@/hooks/services/api/use-api-query';
import { useBusiness } from '@/hooks/services/business/use-business';
import { combineQueries } from '@/lib/loadable';
import { goBack } from '@/lib/navigation';
import { QuestionList } from './_components/question-list';

function Builder({
  initial,
  saved,
}: {
  initial: FormContent;
  saved?: Output<'listForms'>[number];
}): ReactNode {
  const { t } = useTranslation();
  const [id] = useState(() => saved?.id ?? randomUUID());
  const form = useSchemaForm(formInput, initial);
  const [trial, setTrial] = useState<Answers>();
  const leave = useLeaveGuard(form.isDirty);
  const done = { onSuccess: () => leave('/forms') };
  const [save, remove] = [useApiMutation('saveForm', done), useApiMutation('removeForm', done)];
  const isConsent = initial.kind === 'consent';
  return (
    <>
      <Body>
        <TextField label={t('forms.name')} {...form.field('name')} />
        <TextField
          multiline
          label={isConsent ? t('forms.agreeTo') : t('forms.intro')}
          hint={isConsent ? t('forms.legalHint') : undefined}
          {...form.field('intro')}
        />
        <QuestionList {...form.field('fields')} />
        {saved && !saved.isStandard && (
          <RemoveButton
            label={t('forms.remove')}
            consequence={t('forms.removeDetail')}
            mutation={remove}
            onConfirmed={() => remove.mutate({ id })}
          />
        )}
      </Body>
      <Footer>
        <SubmitButton
          label={t('forms.save')}
          mutation={save}
          form={form}
          onSubmit={(content) => save.mutateAsync({ ...content, id })}
        />
        <Button look="quiet" label={t('forms.preview')} onPress={() => setTrial({})} />
      </Footer>
      {trial && (
        <Sheet title={form.values.name} onClose={() => setTrial(undefined)}>
          <FormQuestions form={form.values} value={trial} onChange={setTrial} />
        </Sheet>
      )}
    </>
  );
}

/** The address holds a template's id, or the kind of form to start. */
export function FormBuilderScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const forms = useApiQuery('listForms', {});
  const saved = forms.data?.find((form) => form.id === id);
  const kind = saved?.kind ?? (id === 'consent' ? id : 'intake');
  return (
    <Screen title={t(`names.formKind.${kind}`)} onBack={() => goBack('/forms')}>
      <Loaded query={combineQueries(forms, useBusiness())}>
        {([, { trade }]) => <Builder saved={saved} initial={saved ?? starterForm(trade, kind)} />}
      </Loaded>
    </Screen>
  );
}
