import { appLinks } from '@fullchair/domain';
import type { Answers, BookingDetail, FilledForm } from '@fullchair/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { Redirect, Stack, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/action-button';
import { FormQuestions } from '@/components/form-questions';
import { Loaded } from '@/components/loaded';
import { Body, Footer, Screen } from '@/components/screen';
import { useLeaveGuard } from '@/hooks/common/use-leave-guard';
import { useApiMutation } from '@/hooks/services/api/use-api-mutation';
import type { ApiMutation } from '@/hooks/services/api/use-api-mutation';
import { useApiQuery } from '@/hooks/services/api/use-api-query';
import { goBack } from '@/lib/navigation';

interface FillProps {
  booking: UseQueryResult<BookingDetail>;
  mutation: ApiMutation<'answerVisitForm'> | ApiMutation<'answerAppointmentForm'>;
  save(filled: FilledForm & { formId: string }): Promise<unknown>;
  backTo: string;
}

function FillForm({ booking, mutation, save, backTo }: FillProps): ReactNode {
  const { t } = useTranslation();
  const { formId } = useLocalSearchParams<{ formId: string }>();
  const [answers, setAnswers] = useState<Answers>({});
  const hasAnswers = Object.keys(answers).length > 0;
  const leave = useLeaveGuard(hasAnswers);
  const form = booking.data?.forms.find(({ id }) => id === formId);
  return (
    <Screen title={form?.name} onBack={() => goBack(backTo)}>
      {/* On iOS 26, a stroke to the right on the signature pad could otherwise go back. */}
      <Stack.Screen options={{ fullScreenGestureEnabled: false }} />
      <Loaded query={booking}>
        {() =>
          form && (hasAnswers || !form.answeredAt) ? (
            <>
              <Body>
                <FormQuestions
                  form={form}
                  value={answers}
                  onChange={setAnswers}
                  showsProblems={mutation.isError}
                />
              </Body>
              <Footer>
                <ActionButton
                  label={form.kind === 'consent' ? t('forms.signAndSend') : t('forms.send')}
                  mutation={mutation}
                  onPress={() =>
                    save({ formId, answers, version: form.version }).then(
                      () => leave(backTo),
                      () => undefined,
                    )
                  }
                />
              </Footer>
            </>
          ) : (
            <Redirect href={backTo} />
          )
        }
      </Loaded>
    </Screen>
  );
}

export function VisitFormScreen(): ReactNode {
  const { ref } = useLocalSearchParams<{ ref: string }>();
  const answer = useApiMutation('answerVisitForm');
  return (
    <FillForm
      booking={useApiQuery('getVisit', { ref })}
      mutation={answer}
      save={(filled) => answer.mutateAsync({ ref, ...filled })}
      backTo={appLinks.visit(ref)}
    />
  );
}

export function AppointmentFormScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const answer = useApiMutation('answerAppointmentForm');
  return (
    <FillForm
      booking={useApiQuery('getAppointment', { id })}
      mutation={answer}
      save={(filled) => answer.mutateAsync({ id, ...filled })}
      backTo={appLinks.appointment(id)}
    />
  );
}
