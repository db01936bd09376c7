import { addDays, appLinks, formatMoney, PERIODS, PLAN_NAMES } from '@fullchair/domain';
import type { LocalDate, Money, Period } from '@fullchair/domain';
import { router } from 'expo-router';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BarChart } from '@/components/bar-chart';
import { optionsFrom } from '@/components/chips';
import { IconButton } from '@/components/icon-button';
import { Loaded } from '@/components/loaded';
import { Notice } from '@/components/notice';
import { Pager } from '@/components/pager';
import { Body, Screen } from '@/components/screen';
import { Section } from '@/components/section';
import { Segmented } from '@/components/segmented';
import { Text } from '@/components/text';
import { TextButton } from '@/components/text-button';
import { Touchable } from '@/components/touchable';
import { useApiQuery } from '@/hooks/services/api/use-api-query';
import { FigureList, openFigure } from './_components/figure-list';
import { barsOf, periodTitle } from './_components/labels';
import { StatementSheet } from './_components/statement-sheet';

function IconSavings({ savings }: { savings: NonNullable<Money['iconSavings']> }): ReactNode {
  const { t } = useTranslation();
  const against = (other: 'foundation' | 'momentum'): string => {
    const words = { plan: PLAN_NAMES[other], amount: formatMoney(Math.abs(savings[other])) };
    return savings[other] >= 0 ? t('money.saved', words) : t('money.cost', words);
  };
  return (
    <Notice
      tint="brand"
      icon="ribbon-outline"
      title={t('money.overDays', { count: savings.dayCount, comparison: against('foundation') })}
      detail={t('money.savingsDetail', { comparison: against('momentum') })}
      onPress={() => router.push(appLinks.plan())}
    />
  );
}

function Report({
  money,
  period,
  onDate,
}: {
  money: Money;
  period: Period;
  onDate(date: LocalDate): void;
}): ReactNode {
  const { t } = useTranslation();
  const { from, to, today, figures, iconSavings } = money;
  return (
    <Body>
      <Pager
        title={periodTitle(period, money)}
        isAtEnd={to >= today}
        onStep={(by) => onDate(addDays(by < 0 ? from : to, by))}
      />
      <View>
        <Touchable onPress={() => openFigure(money, 'takings')} className="min-h-11 self-start">
          <Text variant="display">{formatMoney(figures.takings)}</Text>
        </Touchable>
        <BarChart bars={barsOf(period, money)} caption={t('money.chartHint')} />
      </View>
      <FigureList
        money={money}
        always={['services', 'tips']}
        ifAny={['tax', 'keptFees', 'refunds', 'disputes']}
        total="takings"
      />
      <Section title={t('money.fees')}>
        <FigureList
          money={money}
          always={['processing']}
          ifAny={['platform', 'commission', 'subscription']}
          total="net"
        />
        {iconSavings && <IconSavings savings={iconSavings} />}
      </Section>
      <Section
        title={t('money.whereItWent')}
        action={
          <TextButton label={t('money.payouts')} onPress={() => router.push(appLinks.payouts())} />
        }
      >
        <FigureList money={money} always={['transfers']} ifAny={['cash']} />
      </Section>
      <Section title={t('money.rightNow')}>
        <FigureList money={money} always={['onItsWay', 'held', 'owed']} />
      </Section>
    </Body>
  );
}

export function MoneyScreen(): ReactNode {
  const { t } = useTranslation();
  const [{ period, date }, setShown] = useState<{ period: Period; date?: LocalDate }>({
    period: 'week',
  });
  const [isExporting, setExporting] = useState(false);
  const query = useApiQuery('getMoney', { period, date });
  return (
    <Screen
      title={t('money.title')}
      action={
        <IconButton
          label={t('money.statement')}
          icon="download-outline"
          onPress={() => setExporting(true)}
        />
      }
    >
      <View className="px-6 pb-3">
        <Segmented
          label={t('money.period')}
          options={optionsFrom(PERIODS, (option) => t(`names.period.${option}`))}
          value={period}
          onChange={(picked) => setShown({ period: picked })}
        />
      </View>
      <Loaded query={query}>
        {(money) => (
          <Report
            money={money}
            period={period}
            onDate={(picked) => setShown({ period, date: picked })}
          />
        )}
      </Loaded>
      {isExporting && query.data && (
        <StatementSheet initial={query.data} onClose={() => setExporting(false)} />
      )}
    </Screen>
  );
}
