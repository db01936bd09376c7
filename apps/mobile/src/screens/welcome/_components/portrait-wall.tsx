import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useColors } from '@/hooks/common/use-colors';
import one from '@assets/people/welcome-1.webp';
import two from '@assets/people/welcome-2.webp';
import three from '@assets/people/welcome-3.webp';
import four from '@assets/people/welcome-4.webp';
import five from '@assets/people/welcome-5.webp';
import six from '@assets/people/welcome-6.webp';
import seven from '@assets/people/welcome-7.webp';
import eight from '@assets/people/welcome-8.webp';
import nine from '@assets/people/welcome-9.webp';

const COLUMNS = [
  [one, two, three],
  [four, five, six],
  [seven, eight, nine],
];

export function PortraitWall(): ReactNode {
  const { hero } = useColors();
  const width = Math.min(useWindowDimensions().width, 520) * 0.355;
  const arch = {
    borderRadius: 18,
    borderTopLeftRadius: width / 2,
    borderTopRightRadius: width / 2,
  };
  return (
    <View aria-hidden className="min-h-40 flex-1 overflow-hidden">
      <View className="absolute inset-x-0 flex-row justify-center gap-2.5">
        {COLUMNS.map((portraits, column) => (
          <View key={column} className={`gap-2.5 ${column === 1 ? '-mt-10' : 'mt-4'}`}>
            {portraits.map((portrait, row) => (
              <View key={row} className="overflow-hidden" style={arch}>
                <Image
                  accessibilityLabel=""
                  source={portrait}
                  style={{ width, aspectRatio: 0.8 }}
                />
              </View>
            ))}
          </View>
        ))}
      </View>
      <View className="absolute inset-x-0 -bottom-px h-36">
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id="fade" x2="0" y2="1">
              <Stop offset="0" stopColor={hero} stopOpacity={0} />
              <Stop offset="0.95" stopColor={hero} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill="url(#fade)" />
        </Svg>
      </View>
    </View>
  );
}
