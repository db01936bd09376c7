import type { Photo } from '@fullchair/domain';
import { Image } from 'expo-image';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/icon-button';
import { Text } from '@/components/text';
import { ThemeScope } from '@/components/theme-scope';
import { Touchable } from '@/components/touchable';
import { joinWithDots } from '@/lib/text';

interface Picture {
  photo: Photo;
  caption?: string;
}

function Viewer({
  pictures,
  start,
  onClose,
}: {
  pictures: Picture[];
  start: number;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const [index, setIndex] = useState(start);
  const { top, bottom } = useSafeAreaInsets();
  const step = (by: number): void => setIndex((index + by + pictures.length) % pictures.length);
  const { photo, caption = '' } = pictures[index] ?? {};
  return (
    <Modal
      aria-label={t('lookbook.viewer')}
      statusBarTranslucent
      animationType={useReducedMotion() ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <ThemeScope className="flex-1 bg-black">
        <View className="items-end p-2" style={{ marginTop: top }}>
          <IconButton label={t('common.close')} icon="close" color="onHero" onPress={onClose} />
        </View>
        <Image
          accessibilityLabel={caption}
          source={photo?.url}
          placeholder={photo?.thumbnailUrl}
          contentFit="contain"
          placeholderContentFit="contain"
          style={{ flex: 1 }}
        />
        <View className="flex-row items-center gap-2 p-3" style={{ marginBottom: bottom }}>
          <IconButton
            label={t('common.previous')}
            icon="chevron-back"
            color="onHero"
            onPress={() => step(-1)}
          />
          <Text tone="onHero" className="flex-1 text-center">
            {joinWithDots(caption, `${index + 1}/${pictures.length}`)}
          </Text>
          <IconButton
            label={t('common.next')}
            icon="chevron-forward"
            color="onHero"
            onPress={() => step(1)}
          />
        </View>
      </ThemeScope>
    </Modal>
  );
}

/** Thumbnails, three across. A tap opens the full-screen viewer, unless `onPress` takes it. */
export function PhotoGrid<Item extends Picture>({
  pictures,
  onPress,
}: {
  pictures: Item[];
  onPress?(item: NoInfer<Item>): void;
}): ReactNode {
  const { t } = useTranslation();
  const [viewing, setViewing] = useState<number>();
  return (
    <View className="-m-1 flex-row flex-wrap">
      {pictures.map((item, index) => (
        <Touchable
          key={index}
          label={item.caption || t('lookbook.photoNumber', { number: index + 1 })}
          onPress={() => (onPress ? onPress(item) : setViewing(index))}
          className="w-1/3 p-1"
        >
          <View className="overflow-hidden rounded-control bg-panel">
            <Image
              accessibilityLabel=""
              source={item.photo.thumbnailUrl}
              style={{ aspectRatio: 1 }}
            />
          </View>
        </Touchable>
      ))}
      {viewing !== undefined && (
        <Viewer pictures={pictures} start={viewing} onClose={() => setViewing(undefined)} />
      )}
    </View>
  );
}
