import type { DateRange } from '@fullchair/domain';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '@/components/action-button';
import { DateField } from '@/components/moment-field';
import { Sheet } from '@/components/sheet';
import { useApiMutation } from '@/hooks/services/api/use-api-mutation';
import { saveCsv } from '@/lib/sharing';

export function StatementSheet({
  initial,
  onClose,
}: {
  initial: DateRange;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const [{ from, to }, setRange] = useState(initial);
  const download = useApiMutation('getStatement', {
    onSuccess: (file) => saveCsv(file).then(onClose),
  });
  return (
    <Sheet
      title={t('money.statement')}
      detail={t('money.statementDetail')}
      footer={
        <ActionButton
          label={t('money.download')}
          mutation={download}
          onPress={() => download.mutate({ from, to })}
        />
      }
      onClose={onClose}
    >
      <View className="flex-row gap-3">
        <DateField
          className="flex-1"
          label={t('common.from')}
          value={from}
          onChange={(date) => setRange({ from: date, to })}
        />
        <DateField
          className="flex-1"
          label={t('common.to')}
          value={to}
          onChange={(date) => setRange({ from, to: date })}
        />
      </View>
    </Sheet>
  );
}
