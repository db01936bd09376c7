import type { BookingSummary, Provider } from '@fullchair/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/card';
import { Portrait } from '@/components/portrait';
import { Hint, Text } from '@/components/text';
import { joinWithDots } from '@/lib/text';
import { bookingWhen } from '@/lib/when';

interface BookingCardProps {
  provider: Provider;
  booking: Pick<BookingSummary, 'serviceName' | 'start' | 'end'>;
}

export function BookingCard({ provider, booking }: BookingCardProps): ReactNode {
  return (
    <Card isFilled className="flex-row items-center">
      <Portrait of={provider} size={64} />
      <View className="flex-1 gap-0.5">
        <Text variant="subheading">{booking.serviceName}</Text>
        <Text variant="small">{bookingWhen(booking, provider.zoneName)}</Text>
        <Hint>{joinWithDots(provider.name, provider.address)}</Hint>
      </View>
    </Card>
  );
}
