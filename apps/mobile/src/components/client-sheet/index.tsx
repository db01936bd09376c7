import { clientInput, formatPhone } from '@fullchair/domain';
import type { ClientInput, ClientSummary } from '@fullchair/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/action-button';
import { ClientFields } from '@/components/client-fields';
import { Sheet } from '@/components/sheet';
import { useSchemaForm } from '@/hooks/common/use-schema-form';
import type { ApiMutation } from '@/hooks/services/api/use-api-mutation';

interface ClientSheetProps {
  title: string;
  client?: ClientSummary;
  mutation: ApiMutation<'addClient'> | ApiMutation<'editClient'>;
  save(input: ClientInput): Promise<unknown>;
  onClose(): void;
}

export function ClientSheet({
  title,
  client,
  mutation,
  save,
  onClose,
}: ClientSheetProps): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm(clientInput, {
    name: client?.name ?? '',
    phone: formatPhone(client?.phone ?? ''),
    email: client?.email ?? '',
  });
  return (
    <Sheet
      title={title}
      hasChanges={form.isDirty}
      onClose={onClose}
      footer={
        <ActionButton
          label={t('common.save')}
          mutation={mutation}
          problem={form.problem}
          onPress={form.submit(save)}
        />
      }
    >
      <ClientFields form={form} />
    </Sheet>
  );
}
