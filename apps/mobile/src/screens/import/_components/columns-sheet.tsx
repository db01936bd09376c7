import { IMPORT_FIELDS } from '@fullchair/domain';
import type { ImportField, ImportPreview } from '@fullchair/domain';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { optionsFrom } from '@/components/chips';
import { SelectField } from '@/components/select-field';
import { Sheet } from '@/components/sheet';

type Fields = (ImportField | null)[];

export function ColumnsSheet({
  columns,
  onSave,
  onClose,
}: {
  columns: ImportPreview['columns'];
  onSave(fields: Fields): void;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState<Fields>(columns.map(({ field }) => field));
  const options = optionsFrom([null, ...IMPORT_FIELDS], (field) =>
    t(`names.importField.${field ?? 'none'}`),
  );
  const save = (): void => {
    onSave(chosen);
    onClose();
  };
  return (
    <Sheet
      title={t('import.whatColumns')}
      hasChanges={columns.some(({ field }, index) => field !== chosen[index])}
      onClose={onClose}
      footer={<Button label={t('import.useColumns')} onPress={save} />}
    >
      {columns.map(({ header, sample }, index) => (
        <SelectField
          key={index}
          label={header}
          hint={sample}
          options={options}
          value={chosen[index]}
          onChange={(picked) =>
            setChosen(chosen.map((field, at) => (at === index ? picked : field)))
          }
        />
      ))}
    </Sheet>
  );
}
