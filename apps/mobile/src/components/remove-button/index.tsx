import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/action-button';
import { ask } from '@/store/question';

interface RemoveButtonProps {
  label: string;
  /** What else goes, or stays. */
  consequence?: string;
  mutation: { isPending: boolean; error: Error | null };
  onConfirmed(): void;
}

export function RemoveButton({
  label,
  consequence,
  mutation,
  onConfirmed,
}: RemoveButtonProps): ReactNode {
  const { t } = useTranslation();
  async function confirm(): Promise<void> {
    const message = consequence ?? t('common.cannotUndo');
    if (await ask({ title: `${label}?`, message, yes: t('common.remove'), isDestructive: true }))
      onConfirmed();
  }
  return (
    <ActionButton look="quietDestructive" label={label} mutation={mutation} onPress={confirm} />
  );
}
