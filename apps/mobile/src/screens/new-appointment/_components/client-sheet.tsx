import { clientInput } from '@fullchair/domain';
import type { ClientInput, ClientSummary } from '@fullchair/domain';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { ClientFields } from '@/components/client-fields';
import { ClientMatches } from '@/components/client-matches';
import { SearchField } from '@/components/search-field';
import { Sheet } from '@/components/sheet';
import { TextButton } from '@/components/text-button';
import { useSchemaForm } from '@/hooks/common/use-schema-form';

export type Who = ClientSummary | ClientInput;

function NewClient({ name, onPick }: { name: string; onPick(who: Who): void }): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm(clientInput, { name, phone: '', email: '' });
  return (
    <>
      <ClientFields form={form} />
      <Button label={t('appointment.useClient')} onPress={form.submit(onPick)} />
    </>
  );
}

export function PickClientSheet({
  onPick,
  onClose,
}: {
  onPick(who: Who): void;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const [isNew, setNew] = useState(false);
  return (
    <Sheet
      title={isNew ? t('clients.new') : t('appointment.who')}
      hasChanges={isNew}
      onClose={onClose}
    >
      {isNew ? (
        <NewClient name={search} onPick={onPick} />
      ) : (
        <View className="min-h-96 gap-2">
          <SearchField autoFocus label={t('clients.search')} value={search} onChange={setSearch} />
          <TextButton icon="add" label={t('clients.new')} onPress={() => setNew(true)} />
          <ClientMatches search={search} onPick={onPick} />
        </View>
      )}
    </Sheet>
  );
}
