import { formatMoney } from '@fullchair/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/text';

export type AmountLine = [label: string, cents: number] | false;

/** A short bill. Lines that are `false` are left out. */
export function AmountList({
  lines,
  total,
}: {
  lines: AmountLine[];
  total?: AmountLine;
}): ReactNode {
  const shown = lines.filter((line) => line !== false);
  return (
    <View className="gap-2.5">
      {shown.map(([label, cents]) => (
        <View key={label} className="flex-row justify-between gap-4">
          <Text tone="muted" className="flex-1">
            {label}
          </Text>
          <Text>{formatMoney(cents)}</Text>
        </View>
      ))}
      {total && (
        <View
          className={`flex-row justify-between gap-4 ${shown.length > 0 ? 'border-t border-outline pt-3' : ''}`}
        >
          <Text variant="subheading" className="flex-1">
            {total[0]}
          </Text>
          <Text variant="subheading">{formatMoney(total[1])}</Text>
        </View>
      )}
    </View>
  );
}

export function unlessZero(label: string, cents: number): AmountLine {
  return cents !== 0 && [label, cents];
}
