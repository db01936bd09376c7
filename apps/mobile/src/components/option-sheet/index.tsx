import type { ReactNode } from 'react';
import { RowCard } from '@/components/card';
import type { Option } from '@/components/chips';
import { Icon } from '@/components/icon';
import { Row } from '@/components/row';
import { Sheet } from '@/components/sheet';

export interface OptionSheetProps<Value> {
  title: string;
  options: Option<Value>[];
  value?: NoInfer<Value>;
  onChange(value: NoInfer<Value>): void;
  onClose(): void;
}

export function OptionSheet<Value>({
  title,
  options,
  value,
  onChange,
  onClose,
}: OptionSheetProps<Value>): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      <RowCard>
        {options.map((option, index) => (
          <Row
            key={index}
            title={option.label}
            detail={option.detail}
            icon={option.icon}
            trailing={option.value === value && <Icon name="checkmark" color="brand" />}
            onPress={() => {
              onClose();
              onChange(option.value);
            }}
          />
        ))}
      </RowCard>
    </Sheet>
  );
}
