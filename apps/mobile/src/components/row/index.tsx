import { formatMoney } from '@fullchair/domain';
import type { ActionState } from '@fullchair/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/icon';
import type { IconName } from '@/components/icon';
import { Hint, Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useDisabledReason } from '@/hooks/common/use-disabled-reason';

interface RowProps {
  title: string;
  detail?: string | null;
  icon?: IconName;
  leading?: ReactNode;
  /** In place of the chevron. */
  trailing?: ReactNode;
  tone?: 'ink' | 'bad';
  isDisabled?: boolean;
  onPress?(): unknown;
}

export function Row({
  title,
  detail,
  icon,
  leading,
  trailing,
  tone = 'ink',
  isDisabled,
  onPress,
}: RowProps): ReactNode {
  const content = (
    <View className="min-h-14 flex-row items-center gap-3 py-2.5">
      {leading}
      {icon && <Icon name={icon} color={isDisabled ? 'muted' : tone === 'ink' ? 'brand' : tone} />}
      {/* A wide trailing badge wraps below the text when there is no room beside it. */}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-1">
        <View className="shrink grow basis-28">
          <Text variant="strong" tone={isDisabled ? 'muted' : tone} numberOfLines={2}>
            {title}
          </Text>
          {detail ? <Hint>{detail}</Hint> : null}
        </View>
        {trailing ??
          (onPress && !isDisabled && <Icon name="chevron-forward" size={17} color="muted" />)}
      </View>
    </View>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} disabled={isDisabled}>
      {content}
    </Touchable>
  ) : (
    content
  );
}

/** A row that needs the server. Offline, or where the server has closed it, it says why. */
export function ActionRow({
  state,
  detail,
  ...row
}: RowProps & { state?: ActionState }): ReactNode {
  const reason = useDisabledReason(state?.closedBecause);
  return <Row {...row} detail={reason ?? detail} isDisabled={Boolean(reason)} />;
}

/** An amount at the end of a row, with a word about it underneath. */
export function RowAmount({ cents, note }: { cents: number; note?: string | false }): ReactNode {
  return (
    <View className="items-end">
      <Text variant="strong">{formatMoney(cents)}</Text>
      {note ? <Hint>{note}</Hint> : null}
    </View>
  );
}
