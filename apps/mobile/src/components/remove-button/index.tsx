import { t } from 'i18next';
import type { ReactNode } from 'react';
import { ActionButton } from '@/components/action-button';
import type { MutationState } from '@/components/action-button';
import { IconButton } from '@/components/icon-button';
import { ask } from '@/store/question';

interface Removal {
  label: string;
  /** What else goes, or stays. */
  consequence?: string;
  onConfirmed(): void;
}

export async function confirmRemoval({ label, consequence, onConfirmed }: Removal): Promise<void> {
  const isConfirmed = await ask({
    title: `${label}?`,
    message: consequence ?? t('common.cannotUndo'),
    yes: t('common.remove'),
    isDestructive: true,
  });
  if (isConfirmed) onConfirmed();
}

export function RemoveButton({
  mutation,
  ...removal
}: Removal & { mutation: MutationState }): ReactNode {
  return (
    <ActionButton
      look="quietDestructive"
      label={removal.label}
      mutation={mutation}
      onPress={() => confirmRemoval(removal)}
    />
  );
}

export function RemoveIconButton({
  isDisabled,
  ...removal
}: Removal & { isDisabled?: boolean }): ReactNode {
  return (
    <IconButton
      label={removal.label}
      icon="trash-outline"
      color="bad"
      isDisabled={isDisabled}
      onPress={() => confirmRemoval(removal)}
    />
  );
}
