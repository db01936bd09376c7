import { formatMoney } from '@fullchair/domain';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useColors } from '@/hooks/common/use-colors';
import { joinWithDots } from '@/lib/text';

export interface Bar {
  name: string;
  /** Under the bar. Left out where labels would crowd. */
  tick?: string;
  cents: number;
  /** Drawn paler, on top. */
  likelyCents?: number;
}

const HEIGHT = 120;
const WIDEST_BAR = 30;

/** A tap on a bar names it and gives its amount. */
export function BarChart({ bars, caption }: { bars: Bar[]; caption: string }): ReactNode {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const [pickedName, setPicked] = useState<string>();
  const totalIn = ({ cents, likelyCents = 0 }: Bar): number => cents + likelyCents;
  const describe = (bar: Bar): string => joinWithDots(bar.name, formatMoney(totalIn(bar)));
  const picked = bars.find(({ name }) => name === pickedName);
  const most = Math.max(1, ...bars.map(totalIn));
  const step = width / bars.length;
  const barWidth = Math.min(WIDEST_BAR, step * 0.66);

  const shape = (index: number, cents: number, fill: string): ReactNode => {
    const height = Math.max(3, (HEIGHT * cents) / most);
    return (
      <Rect
        key={`${index} ${fill}`}
        x={step * (index + 0.5) - barWidth / 2}
        y={HEIGHT - height}
        width={barWidth}
        height={height}
        rx={Math.min(8, barWidth / 2, height / 2)}
        fill={fill}
      />
    );
  };
  return (
    <View className="gap-2">
      <Text
        variant={picked ? 'label' : 'small'}
        tone={picked ? 'accent' : 'muted'}
        aria-live="polite"
      >
        {picked ? describe(picked) : caption}
      </Text>
      <View
        style={{ height: HEIGHT + 22 }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <Svg width={width} height={HEIGHT}>
          {bars.flatMap((bar, index) => [
            shape(index, totalIn(bar), colors.outline),
            bar.cents > 0 && shape(index, bar.cents, bar === picked ? colors.accent : colors.brand),
          ])}
        </Svg>
        <View className="absolute inset-0 flex-row">
          {bars.map((bar) => (
            <Touchable
              key={bar.name}
              label={describe(bar)}
              onPress={() => setPicked(bar === picked ? undefined : bar.name)}
              className="flex-1 items-center justify-end"
            >
              <Text
                variant="caption"
                tone="muted"
                maxFontSizeMultiplier={1.1}
                className="w-12 text-center"
                style={{ pointerEvents: 'none' }}
              >
                {bar.tick}
              </Text>
            </Touchable>
          ))}
        </View>
      </View>
    </View>
  );
}
