import type { SavedCard } from '@fullchair/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { cardName } from '@/components/breakdown';
import { RowCard } from '@/components/card';
import { EmptyState } from '@/components/empty-state';
import { IconButton } from '@/components/icon-button';
import { Loaded } from '@/components/loaded';
import { Row } from '@/components/row';
import { Body, Screen } from '@/components/screen';
import { Hint } from '@/components/text';
import { useApiMutation } from '@/hooks/services/api/use-api-mutation';
import { useApiQuery } from '@/hooks/services/api/use-api-query';
import { notifyFailure } from '@/lib/notify';
import { joinWithDots } from '@/lib/when';
import { ask } from '@/store/question';

export function CardsScreen(): ReactNode {
  const { t } = useTranslation();
  const remove = useApiMutation('removeCard', { onError: notifyFailure });

  async function confirmRemoval(card: SavedCard): Promise<void> {
    const title = t('settings.removeCard', { card: cardName(card) });
    if (
      await ask({
        title,
        message: t('settings.removeCardDetail'),
        yes: t('common.remove'),
        isDestructive: true,
      })
    )
      remove.mutate(card);
  }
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
                  title={cardName(card)}
                  detail={joinWithDots(
                    t('settings.expires', card),
                    card.neededFor && t(`names.cardNeededFor.${card.neededFor}`),
                  )}
                  trailing={
                    <IconButton
                      label={t('common.remove')}
                      icon="trash-outline"
                      color="bad"
                      isDisabled={card.neededFor !== null}
                      onPress={() => confirmRemoval(card)}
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
