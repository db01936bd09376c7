import { IMPORT_LIMITS } from '@fullchair/domain';
import type { ImportPreview } from '@fullchair/domain';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/action-button';
import { RowCard } from '@/components/card';
import { EmptyState } from '@/components/empty-state';
import { Row } from '@/components/row';
import { Body, Footer, Screen } from '@/components/screen';
import { useApiMutation } from '@/hooks/services/api/use-api-mutation';
import { pickClientList } from '@/lib/pick-file';
import { Preview } from './_components/preview';
import { ImportProgress } from './_components/progress';

export function ImportScreen(): ReactNode {
  const { t } = useTranslation();
  const [preview, setPreview] = useState<ImportPreview>();
  const read = useApiMutation('previewImport', { onSuccess: setPreview });
  const start = useApiMutation('startImport');
  const pick = useMutation({
    mutationFn: pickClientList,
    onSuccess: (file) => file && read.mutate({ file: file.base64 }),
  });
  const title = t('clients.import');

  if (start.data)
    return (
      <Screen title={title}>
        <ImportProgress id={start.data.id} onRetry={start.reset} />
      </Screen>
    );
  if (preview && pick.data && read.variables) {
    return (
      <Screen title={title} onBack={() => setPreview(undefined)}>
        <Preview
          fileName={pick.data.name}
          preview={preview}
          request={read.variables}
          rereading={read}
          start={start}
        />
      </Screen>
    );
  }
  return (
    <Screen title={title}>
      <Body>
        <EmptyState glyph="clients" title={t('clients.empty')} detail={t('import.intro')} />
        <RowCard>
          <Row
            icon="document-outline"
            title={t('import.formats')}
            detail={t('import.limits', {
              ...IMPORT_LIMITS,
              rows: IMPORT_LIMITS.rows.toLocaleString('en-US'),
            })}
          />
          <Row
            icon="eye-outline"
            title={t('import.checkFirst')}
            detail={t('import.checkFirstDetail')}
          />
          <Row icon="star-outline" title={t('import.history')} detail={t('import.historyDetail')} />
        </RowCard>
      </Body>
      <Footer>
        <ActionButton
          label={t('import.choose')}
          mutation={pick.isError ? pick : read}
          onPress={pick.mutate}
        />
      </Footer>
    </Screen>
  );
}
