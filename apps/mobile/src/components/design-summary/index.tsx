import { formatDate, formatPrice } from '@fullchair/domain';
import type { DesignRequest } from '@fullchair/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/badge';
import { Card } from '@/components/card';
import { PhotoGrid } from '@/components/photo-grid';
import { Portrait } from '@/components/portrait';
import { Row } from '@/components/row';
import { Hint, Text } from '@/components/text';
import { formatServiceTerms } from '@/lib/labels';
import { joinWithDots } from '@/lib/text';

const TINTS_BY_STATUS = {
  new: 'accent',
  quoted: 'waiting',
  booked: 'good',
  declined: 'muted',
} as const;

function DesignBadge({ status }: Pick<DesignRequest, 'status'>): ReactNode {
  const { t } = useTranslation();
  return <Badge label={t(`names.designStatus.${status}`)} tint={TINTS_BY_STATUS[status]} />;
}

export function DesignRow({
  design,
  name,
  href,
}: {
  design: DesignRequest;
  name: string;
  href: string;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Row
      title={name}
      detail={joinWithDots(design.placement, t('designs.size', { size: design.sizeCm }))}
      leading={
        <Portrait of={{ photo: design.photos[0] ?? null, trade: 'tattoo_artist' }} size={44} />
      }
      trailing={<DesignBadge status={design.status} />}
      onPress={() => router.push(href)}
    />
  );
}

/** A request and its answer, as both sides see them. */
export function DesignSummary({
  design,
  name,
}: {
  design: DesignRequest;
  name: string;
}): ReactNode {
  const { t } = useTranslation();
  const { quote, reply } = design;
  return (
    <>
      <View className="items-start gap-1.5">
        <DesignBadge status={design.status} />
        <Text variant="title">{name}</Text>
        <Hint>
          {joinWithDots(
            design.placement,
            t('designs.size', { size: design.sizeCm }),
            formatDate(design.sentAt, 'short'),
          )}
        </Hint>
      </View>
      <Text>{design.description}</Text>
      {design.photos.length > 0 && (
        <PhotoGrid pictures={design.photos.map((photo) => ({ photo }))} />
      )}
      {(quote !== null || reply !== '') && (
        <Card isFilled>
          {quote && (
            <Text variant="heading">
              {joinWithDots(formatPrice(quote.priceCents), formatServiceTerms(quote))}
            </Text>
          )}
          {reply ? <Text>{reply}</Text> : null}
        </Card>
      )}
    </>
  );
}
