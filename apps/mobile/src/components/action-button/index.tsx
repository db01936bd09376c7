import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/button';
import type { ButtonProps } from '@/components/button';
import { Hint, Problem } from '@/components/text';
import { useOnline } from '@/hooks/common/use-online';
import { reasonFor } from '@/lib/notify';

interface ActionButtonProps extends ButtonProps {
  /** The call that the button makes. */
  mutation?: { isPending: boolean; error: Error | null };
  /** Disables the button, and says why. */
  closedBecause?: string | false | null;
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
  const { t } = useTranslation();
  const reason = useOnline() ? closedBecause : t('common.offline');
  return (
    <View className={`gap-1.5 ${className}`}>
      {!reason && (
        <Problem className="text-center">
          {problem ?? (mutation?.error && reasonFor(mutation.error))}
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
