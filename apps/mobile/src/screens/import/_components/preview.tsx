import { DATE_ORDERS, formatDate, IMPORT_GROUPS } from '@fullchair/domain';
import type { ImportPreview, ImportRequest } from '@fullchair/domain';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '@/components/action-button';
import { RowCard } from '@/components/card';
import { ChipField, Chips, optionsFrom } from '@/components/chips';
import { List } from '@/components/paged-list';
import { Row } from '@/components/row';
import { Footer } from '@/components/screen';
import { Hint } from '@/components/text';
import type { ApiMutation } from '@/hooks/services/api/use-api-mutation';
import { joinWithDots } from '@/lib/text';
import { ColumnsSheet } from './columns-sheet';

interface PreviewProps {
  fileName: string;
  preview: ImportPreview;
  request: ImportRequest;
  /** The preview being worked out again, after a choice. */
  rereading: ApiMutation<'previewImport'>;
  start: ApiMutation<'startImport'>;
}

export function Preview({ fileName, preview, request, rereading, start }: PreviewProps): ReactNode {
  const { t } = useTranslation();
  const { columns, ambiguousDate, added, existing } = preview;
  const firstFilledGroup = IMPORT_GROUPS.find((name) => preview[name].length > 0) ?? 'added';
  const [group = firstFilledGroup, setGroup] = useState<(typeof IMPORT_GROUPS)[number]>();
  const [isMapping, setMapping] = useState(columns.every(({ field }) => field === null));
  const count = added.length + existing.length;
  const needsOrder = ambiguousDate !== null && !request.dateOrder;

  const header = (
    <View className="gap-4 pb-2">
      <RowCard>
        <Row
          icon="grid-outline"
          title={fileName}
          detail={t('import.columnsUsed', {
            used: columns.filter(({ field }) => field).length,
            all: columns.length,
          })}
          onPress={() => setMapping(true)}
        />
      </RowCard>
      {ambiguousDate && (
        <ChipField
          layout="fill"
          label={t('import.whichDate', { text: ambiguousDate.text })}
          options={optionsFrom(DATE_ORDERS, (order) =>
            formatDate(ambiguousDate.readings[order], 'full'),
          )}
          value={request.dateOrder}
          onChange={(dateOrder) => rereading.mutate({ ...request, dateOrder })}
        />
      )}
      <Chips
        layout="fill"
        label={t('clients.show')}
        options={optionsFrom(
          IMPORT_GROUPS,
          (name) => `${t(`names.importGroup.${name}`)} ${preview[name].length}`,
        )}
        value={group}
        onChange={setGroup}
      />
      {group === 'existing' && <Hint>{t('import.existingNote')}</Hint>}
    </View>
  );
  return (
    <>
      <List
        header={header}
        items={preview[group]}
        keyOf={({ line }) => String(line)}
        empty={<Hint className="py-6 text-center">{t('common.none')}</Hint>}
        renderItem={({ line, name, detail }) => (
          <Row
            title={joinWithDots(group === 'problems' && t('import.row', { line }), name)}
            detail={detail}
          />
        )}
      />
      <Footer>
        <ActionButton
          label={t('import.start', { count })}
          mutation={rereading.isSuccess ? start : rereading}
          closedBecause={
            count === 0 ? t('import.needsNames') : needsOrder && t('import.needsOrder')
          }
          onPress={() => (rereading.isSuccess ? start : rereading).mutate(request)}
        />
      </Footer>
      {isMapping && (
        <ColumnsSheet
          columns={columns}
          onSave={(chosen) => rereading.mutate({ ...request, fields: chosen })}
          onClose={() => setMapping(false)}
        />
      )}
    </>
  );
}
