import { formatMoney } from '@fullchair/domain';
import type { Figure, Money } from '@fullchair/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard } from '@/components/card';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';

interface FigureListProps {
  money: Money;
  always: Figure[];
  /** Shown only when they aren't zero. */
  ifAny?: Figure[];
  total?: Figure;
}

export function openFigure({ from, to }: Money, figure: Figure): void {
  router.push(`/money/${figure}?from=${from}&to=${to}`);
}

export function FigureList({ money, always, ifAny = [], total }: FigureListProps): ReactNode {
  const { t } = useTranslation();
  const shown = [
    ...always,
    ...ifAny.filter((figure) => money.figures[figure] !== 0),
    ...(total ? [total] : []),
  ];
  return (
    <RowCard>
      {shown.map((figure) => (
        <Touchable
          key={figure}
          onPress={() => openFigure(money, figure)}
          className="min-h-12 flex-row items-center gap-2 py-2"
        >
          <Text variant={figure === total ? 'subheading' : 'body'} className="flex-1">
            {figure === 'onItsWay' && money.figures.onItsWay < 0
              ? t('money.negativeBalance')
              : t(`names.figure.${figure}`)}
          </Text>
          <Text variant={figure === total ? 'subheading' : 'strong'}>
            {formatMoney(money.figures[figure])}
          </Text>
          <Icon name="chevron-forward" size={15} color="muted" />
        </Touchable>
      ))}
    </RowCard>
  );
}
