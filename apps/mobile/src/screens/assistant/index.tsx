import { ASSISTANT_AFTER_BOOKINGS } from '@fullchair/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/components/empty-state';
import { Loaded } from '@/components/loaded';
import { Notice } from '@/components/notice';
import { ProgressBar } from '@/components/progress-bar';
import { Body, Screen } from '@/components/screen';
import { useApiQuery } from '@/hooks/services/api/use-api-query';
import { SuggestionCard } from './_components/suggestion-card';

export function AssistantScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('assistant.title')}>
      <Loaded query={useApiQuery('getAssistant', {})}>
        {({ isActive, completedCount, suggestions }) => {
          const progress = t('assistant.progress', {
            done: completedCount,
            needed: ASSISTANT_AFTER_BOOKINGS,
          });
          return (
            <Body>
              {isActive ? (
                <Notice tint="accent" icon="sparkles" title={t('assistant.promise')} />
              ) : (
                <EmptyState glyph="sparkles" title={progress} detail={t('assistant.soon')}>
                  <ProgressBar label={progress} share={completedCount / ASSISTANT_AFTER_BOOKINGS} />
                </EmptyState>
              )}
              <View className="gap-3">
                {suggestions.map((suggestion) => (
                  <SuggestionCard key={suggestion.id} suggestion={suggestion} />
                ))}
              </View>
            </Body>
          );
        }}
      </Loaded>
    </Screen>
  );
}
