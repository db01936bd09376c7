import type { Photo, Trade } from '@fullchair/domain';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Glyph } from '@/components/glyph';

interface PortraitProps {
  of: { photo: Photo | null; trade?: Trade };
  size: number;
  isRound?: boolean;
}

/** A business's photo, or its trade's glyph until it has one. */
export function Portrait({ of: { photo, trade }, size, isRound }: PortraitProps): ReactNode {
  const box = { width: size, height: size, borderRadius: isRound ? size / 2 : size / 4 };
  return (
    <View className="items-center justify-center overflow-hidden bg-brandTint" style={box}>
      {photo ? (
        <Image accessibilityLabel="" source={photo.thumbnailUrl} style={box} />
      ) : (
        <Glyph name={trade ?? 'clients'} size={size / 2} />
      )}
    </View>
  );
}
