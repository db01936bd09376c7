import { found, MAX_LENGTHS } from '@fullchair/domain';
import type { ClientSummary } from '@fullchair/domain';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/action-button';
import { ChipField, toRecordOptions } from '@/components/chips';
import { ClientMatches } from '@/components/client-matches';
import { Sheet } from '@/components/sheet';
import { TextField } from '@/components/text-field';
import { Checkbox } from '@/components/toggles';
import { useApiMutation } from '@/hooks/services/api/use-api-mutation';
import { useServices } from '@/hooks/services/business/use-business';
import { formatVisitCounts } from '@/lib/labels';

export function AddWalkInSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { data: services = [] } = useServices();
  const [name, setName] = useState('');
  const [picked, setPicked] = useState<ClientSummary>();
  const [saveAsClient, setSaveAsClient] = useState(false);
  const [serviceId = services[0]?.id, setServiceId] = useState<string>();
  const add = useApiMutation('addWalkIn', { onSuccess: onClose });
  const client = picked?.name === name ? picked : undefined;

  const footer = (
    <ActionButton
      label={t('home.addToQueue')}
      mutation={add}
      closedBecause={
        !serviceId ? t('services.addFirst') : name.trim() === '' && t('home.nameFirst')
      }
      onPress={() =>
        add.mutate({
          serviceId: found(serviceId),
          who: client ? { id: client.id } : { name, saveAsClient },
        })
      }
    />
  );
  return (
    <Sheet title={t('home.addWalkIn')} hasChanges={name !== ''} footer={footer} onClose={onClose}>
      <TextField
        label={t('clients.name')}
        hint={client && formatVisitCounts(client)}
        autoFocus
        autoCapitalize="words"
        maxLength={MAX_LENGTHS.personName}
        value={name}
        onChange={setName}
      />
      {!client && name.trim().length > 1 && (
        <ClientMatches
          search={name}
          onPick={(match) => {
            setPicked(match);
            setName(match.name);
          }}
        />
      )}
      <ChipField
        label={t('booking.service')}
        options={toRecordOptions(services)}
        value={serviceId}
        onChange={setServiceId}
      />
      {!client && (
        <Checkbox label={t('home.saveAsClient')} value={saveAsClient} onChange={setSaveAsClient} />
      )}
    </Sheet>
  );
}
