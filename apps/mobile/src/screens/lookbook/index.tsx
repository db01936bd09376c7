import { MAX_LENGTHS } from '@fullchair/domain';
import type { LookbookItem } from '@fullchair/domain';
import { Image } from 'expo-image';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/action-button';
import { EmptyState } from '@/components/empty-state';
import { Loaded } from '@/components/loaded';
import { PhotoGrid } from '@/components/photo-grid';
import { RemoveButton } from '@/components/remove-button';
import { Body, Footer, Screen } from '@/components/screen';
import { Sheet } from '@/components/sheet';
import { Hint } from '@/components/text';
import { TextField } from '@/components/text-field';
import { usePhotoSources } from '@/hooks/common/use-photo-sources';
import { useApiMutation } from '@/hooks/services/api/use-api-mutation';
import { useApiQuery } from '@/hooks/services/api/use-api-query';
import { pickPhoto } from '@/lib/pick-photo';
import type { PhotoSource } from '@/lib/pick-photo';

function ItemSheet({
  item: { id, photo, caption: saved },
  onClose,
}: {
  item: LookbookItem;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const [caption, setCaption] = useState(saved);
  const save = useApiMutation('captionLookbookItem', { onSuccess: onClose });
  const remove = useApiMutation('removeLookbookItem', { onSuccess: onClose });
  const footer = (
    <>
      <ActionButton
        label={t('common.save')}
        mutation={save}
        onPress={() => save.mutate({ id, caption })}
      />
      <RemoveButton
        label={t('lookbook.remove')}
        mutation={remove}
        onConfirmed={() => remove.mutate({ id })}
      />
    </>
  );
  return (
    <Sheet
      title={t('lookbook.photo')}
      hasChanges={caption !== saved}
      footer={footer}
      onClose={onClose}
    >
      <Image
        accessibilityLabel={saved}
        source={photo.url}
        placeholder={photo.thumbnailUrl}
        style={{ height: 240, borderRadius: 20 }}
      />
      <TextField
        label={t('lookbook.caption')}
        maxLength={MAX_LENGTHS.caption}
        value={caption}
        onChange={setCaption}
      />
    </Sheet>
  );
}

export function LookbookScreen(): ReactNode {
  const { t } = useTranslation();
  const [editing, setEditing] = useState<LookbookItem>();
  const sources = usePhotoSources();
  const upload = useApiMutation('addLookbookItem');

  async function addFrom(source: PhotoSource): Promise<void> {
    const image = await pickPhoto(source);
    if (image) upload.mutate({ image, caption: '' });
  }
  return (
    <Screen title={t('lookbook.title')}>
      <Loaded query={useApiQuery('listLookbook', {})}>
        {(items) => (
          <Body>
            <PhotoGrid pictures={items} onPress={setEditing} />
            {items.length === 0 ? (
              <EmptyState
                glyph="photos"
                title={t('lookbook.empty')}
                detail={t('lookbook.emptyDetail')}
              />
            ) : (
              <Hint>{t('lookbook.tapHint')}</Hint>
            )}
          </Body>
        )}
      </Loaded>
      <Footer>
        {sources.map((source, index) => (
          <ActionButton
            key={source}
            look={index === 0 ? 'primary' : 'quiet'}
            label={source === 'camera' ? t('lookbook.take') : t('lookbook.add')}
            mutation={index === 0 ? upload : undefined}
            onPress={() => addFrom(source)}
          />
        ))}
        {sources.length === 0 && <Hint className="text-center">{t('lookbook.denied')}</Hint>}
      </Footer>
      {editing && <ItemSheet item={editing} onClose={() => setEditing(undefined)} />}
    </Screen>
  );
}
