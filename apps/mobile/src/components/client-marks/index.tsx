import type { ClientSummary } from '@fullchair/domain';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/badge';
import type { Tint } from '@/components/badge';
import { Icon } from '@/components/icon';
import type { IconName } from '@/components/icon';

export type Mark = 'isRegular' | 'isNoShow' | 'isBlocked';

const MARKS: Record<Mark, { tint: Tint; icon: IconName }> = {
  isRegular: { tint: 'good', icon: 'star' },
  isNoShow: { tint: 'bad', icon: 'alert-circle' },
  isBlocked: { tint: 'muted', icon: 'ban' },
};

export function marksOf(client: ClientSummary | null): Mark[] {
  return (Object.keys(MARKS) as Mark[]).filter((mark) => client?.[mark]);
}

export function MarkBadge({ mark, label }: { mark: Mark; label?: string }): ReactNode {
  return <Badge label={label ?? t(`names.mark.${mark}`)} {...MARKS[mark]} />;
}

export function MarkIcon({ mark }: { mark: Mark }): ReactNode {
  return <Icon name={MARKS[mark].icon} size={12} color={MARKS[mark].tint} />;
}

export function ClientMarkBadges({
  client,
  labels,
}: {
  client: ClientSummary | null;
  labels?: Partial<Record<Mark, string>>;
}): ReactNode {
  return (
    <View className="items-end gap-1">
      {marksOf(client).map((mark) => (
        <MarkBadge key={mark} mark={mark} label={labels?.[mark]} />
      ))}
    </View>
  );
}
