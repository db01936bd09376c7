import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard } from '@/components/card';
import { EmptyState } from '@/components/empty-state';
import { Loaded } from '@/components/loaded';
import { RemoveIconButton } from '@/components/remove-button';
import { Row } from '@/components/row';
import { Body, Screen } from '@/components/screen';
import { Hint } from '@/components/text';
import { useApiMutation } from '@/hooks/services/api/use-api-mutation';
import { useApiQuery } from '@/hooks/services/api/use-api-query';
import { formatCard } from '@/lib/labels';
import { notifyFailure } from '@/lib/notify';
import { joinWithDots } from '@/lib/text';

export function CardsScreen(): ReactNode {
  const { t } = useTranslation();
  const remove = useApiMutation('removeCard', { onError: notifyFailure });

  return (
    <Screen title={t('settings.cards')}>
      <Loaded query={useApiQuery('listCards', {})}>
        {(cards) => (
          <Body>
            <RowCard>
              {cards.map((card) => (
                <Row
                  key={card.id}
                  icon="card-outline"
                  title={formatCard(card)}
                  detail={joinWithDots(
                    t('settings.expires', card),
                    card.neededFor && t(`names.cardNeededFor.${card.neededFor}`),
                  )}
                  trailing={
                    <RemoveIconButton
                      label={t('settings.removeCard', { card: formatCard(card) })}
                      consequence={t('settings.removeCardDetail')}
                      isDisabled={card.neededFor !== null}
                      onConfirmed={() => remove.mutate(card)}
                    />
                  }
                />
              ))}
            </RowCard>
            {cards.length === 0 && <EmptyState glyph="card" title={t('settings.noCards')} />}
            <Hint className="text-center">{t('settings.cardsNote')}</Hint>
          </Body>
        )}
      </Loaded>
    </Screen>
  );
}
