import { Children } from 'react';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

interface CardProps extends PropsWithChildren {
  isFilled?: boolean;
  className?: string;
}

export function Card({ isFilled, className = '', children }: CardProps): ReactNode {
  return (
    <View
      className={`gap-3 rounded-card p-4 ${isFilled ? 'bg-panel' : 'border border-divider'} ${className}`}
    >
      {children}
    </View>
  );
}

export function Hairline(): ReactNode {
  return <View className="h-px bg-divider" />;
}

/** An outlined card of rows, with a divider between each. */
export function RowCard({ children }: PropsWithChildren): ReactNode {
  const rows = Children.toArray(children);
  if (rows.length === 0) return null;
  return (
    <View className="rounded-card border border-divider px-4">
      {rows.flatMap((row, index) => (index === 0 ? [row] : [<Hairline key={index} />, row]))}
    </View>
  );
}
