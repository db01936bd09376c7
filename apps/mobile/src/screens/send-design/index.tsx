import { appLinks, designBrief, MAX_DESIGN_PHOTOS } from '@fullchair/domain';
import { Image } from 'expo-image';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard } from '@/components/card';
import { Field } from '@/components/field';
import { IconButton } from '@/components/icon-button';
import { useJoinFirst } from '@/components/join-sheet';
import { NumberField } from '@/components/number-field';
import { Row } from '@/components/row';
import { Body, Footer, Screen } from '@/components/screen';
import { SubmitButton } from '@/components/submit-button';
import { TextField } from '@/components/text-field';
import { useLeaveGuard } from '@/hooks/common/use-leave-guard';
import { usePhotoSources } from '@/hooks/common/use-photo-sources';
import { useSchemaForm } from '@/hooks/common/use-schema-form';
import { useApiMutation } from '@/hooks/services/api/use-api-mutation';
import { pickPhoto } from '@/lib/pick-photo';

export function SendDesignScreen(): ReactNode {
  const { t } = useTranslation();
  const { slug } = useLocalSearchParams<{ slug: string }>();
  const form = useSchemaForm(designBrief, { description: '', placement: '', sizeCm: NaN });
  const [images, setImages] = useState<string[]>([]);
  const leave = useLeaveGuard(form.isDirty || images.length > 0);
  const send = useApiMutation('sendDesignRequest', {
    onSuccess: ({ id }) => leave(appLinks.sentDesign(id), router.replace),
  });
  const join = useJoinFirst(() => send.mutate({ ...form.values, slug, images }));
  const canAdd = usePhotoSources().includes('library') && images.length < MAX_DESIGN_PHOTOS;

  async function addPhoto(): Promise<void> {
    const image = await pickPhoto();
    if (image) setImages((others) => [...others, image]);
  }
  return (
    <Screen title={t('designs.request')}>
      <Body>
        <TextField
          multiline
          label={t('designs.idea')}
          hint={t('designs.ideaHint')}
          {...form.field('description')}
        />
        <TextField label={t('designs.placement')} {...form.field('placement')} />
        <NumberField
          label={t('designs.longestSide')}
          suffix={t('designs.cm')}
          hint={t('designs.sizeHint')}
          {...form.field('sizeCm')}
        />
        <Field label={t('designs.photos')} hint={t('designs.private')}>
          <RowCard>
            {images.map((image, index) => (
              <Row
                key={index}
                title={t('lookbook.photoNumber', { number: index + 1 })}
                leading={
                  <Image
                    accessibilityLabel=""
                    source={`data:image/jpeg;base64,${image}`}
                    style={{ width: 56, height: 56, borderRadius: 12 }}
                  />
                }
                trailing={
                  <IconButton
                    label={t('common.remove')}
                    icon="close"
                    color="muted"
                    onPress={() => setImages(images.filter((_, at) => at !== index))}
                  />
                }
              />
            ))}
            {canAdd && <Row icon="image-outline" title={t('lookbook.add')} onPress={addPhoto} />}
          </RowCard>
        </Field>
      </Body>
      <Footer>
        <SubmitButton label={t('designs.send')} mutation={send} form={form} onSubmit={join.start} />
      </Footer>
      {join.sheet}
    </Screen>
  );
}
