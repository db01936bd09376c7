import { Redirect, router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/components/empty-state';
import { useOnline } from '@/hooks/common/use-online';
import { describeError, isRefusal } from '@/lib/errors';
import type { Loadable } from '@/lib/loadable';

function Skeleton({ heights = [96, 64, 64, 64] }: { heights?: number[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="progressbar" aria-label={t('common.loading')} className="gap-3">
      {heights.map((height, index) => (
        <View key={index} className="rounded-card bg-panel" style={{ height }} />
      ))}
    </View>
  );
}

function Waiting({
  query: { error, refetch },
  isInline,
}: {
  query: Loadable<unknown>;
  isInline?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  if (!useOnline())
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={t('common.offline')}
        detail={t('common.loadsWhenOnline')}
      />
    );
  if (!error) return <Skeleton heights={isInline ? [96] : undefined} />;
  if (isRefusal(error, 'signed_out')) return <Redirect href="/" />;
  const isFinal = isRefusal(
    error,
    'not_found',
    'link_expired',
    'payouts_not_ready',
    'action_closed',
  );
  const action = isFinal
    ? { label: t('common.toStart'), onPress: () => router.replace('/') }
    : { label: t('common.retry'), onPress: refetch };
  return (
    <EmptyState
      icon="warning-outline"
      title={isFinal ? t('common.unavailable') : t('common.didNotLoad')}
      detail={describeError(error)}
      action={isFinal && isInline ? undefined : action}
    />
  );
}

interface LoadedProps<Data> {
  query: Loadable<Data>;
  /** For a part of a screen, which has its gutters already. */
  isInline?: boolean;
  children(data: Data): ReactNode;
}

/** The loading, offline or failed state of a query that has no data. */
export function QueryFallback({
  query,
  isInline,
}: Omit<LoadedProps<unknown>, 'children'>): ReactNode {
  return (
    <View className={isInline ? '' : 'flex-1 px-6 pt-1'}>
      <Waiting query={query} isInline={isInline} />
    </View>
  );
}

/** Shows a query's data, and until there is some, its loading, offline or failed state. */
export function Loaded<Data>({ query, isInline, children }: LoadedProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  return <QueryFallback query={query} isInline={isInline} />;
}
