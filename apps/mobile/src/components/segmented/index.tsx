import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Option } from '@/components/chips';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import type { Bound } from '@/hooks/common/use-schema-form';

interface SegmentedProps<Value> extends Bound<NoInfer<Value>> {
  label: string;
  options: Option<Value>[];
  /** Set in a row. On iOS and Android, growing options would take the row's whole width. */
  isCompact?: boolean;
}

export function Segmented<Value>({
  label,
  options,
  value,
  onChange,
  isCompact,
}: SegmentedProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row rounded-full bg-panel px-1">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className={`min-h-11 py-1 ${isCompact ? '' : 'flex-auto'}`}
          >
            <View
              className={`grow items-center justify-center rounded-full px-3.5 ${isSelected ? 'bg-page' : ''}`}
            >
              <Text variant="label" tone={isSelected ? 'ink' : 'muted'}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
