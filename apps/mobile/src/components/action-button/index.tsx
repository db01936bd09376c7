import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/button';
import type { ButtonProps } from '@/components/button';
import { Hint, Problem } from '@/components/text';
import { useDisabledReason } from '@/hooks/common/use-disabled-reason';
import type { DisabledReason } from '@/hooks/common/use-disabled-reason';
import { describeError } from '@/lib/errors';

export interface MutationState {
  isPending: boolean;
  error: Error | null;
}

interface ActionButtonProps extends ButtonProps {
  /** The call that the button makes. */
  mutation?: MutationState;
  /** Disables the button, and says why. */
  closedBecause?: DisabledReason;
  problem?: string;
}

/** A button that needs the server. It shows progress, a refusal's reason, or why it is disabled. */
export function ActionButton({
  mutation,
  closedBecause,
  problem,
  isBusy,
  isDisabled,
  className = '',
  ...button
}: ActionButtonProps): ReactNode {
  const reason = useDisabledReason(closedBecause);
  return (
    <View className={`gap-1.5 ${className}`}>
      {!reason && (
        <Problem className="text-center">
          {problem ?? (mutation?.error && describeError(mutation.error))}
        </Problem>
      )}
      <Button
        {...button}
        isBusy={isBusy || mutation?.isPending}
        isDisabled={isDisabled || Boolean(reason)}
      />
      {reason ? <Hint className="text-center">{reason}</Hint> : null}
    </View>
  );
}
