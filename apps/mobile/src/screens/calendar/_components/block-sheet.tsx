import {
  addDays,
  clockTime,
  dateOf,
  MAX_LENGTHS,
  MINUTES_PER_DAY,
  minutesOf,
  timeOf,
} from '@fullchair/domain';
import type { Block, Input } from '@fullchair/domain';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '@/components/action-button';
import { DateField, TimeField } from '@/components/moment-field';
import { Sheet } from '@/components/sheet';
import { TextField } from '@/components/text-field';
import { SwitchRow } from '@/components/toggles';
import { useApiMutation } from '@/hooks/services/api/use-api-mutation';

export type BlockDraft = Omit<Input<'saveBlock'>, 'confirmed'> & { isSaved: boolean };

export function draftOf({ id, start, end, reason }: Block): BlockDraft {
  const endsAtMidnight = timeOf(end) === '00:00';
  return {
    id,
    reason,
    isSaved: true,
    startDate: dateOf(start),
    startTime: timeOf(start),
    endDate: endsAtMidnight ? addDays(dateOf(end), -1) : dateOf(end),
    endTime: endsAtMidnight ? '24:00' : timeOf(end),
  };
}

/** Moves a same-day end that the new start has passed, keeping the block's length. */
function moveStart(block: BlockDraft, startTime: string): Partial<BlockDraft> {
  if (block.startDate !== block.endDate || startTime < block.endTime) return { startTime };
  const lengthMin = Math.max(15, minutesOf(block.endTime) - minutesOf(block.startTime));
  return {
    startTime,
    endTime: clockTime(Math.min(minutesOf(startTime) + lengthMin, MINUTES_PER_DAY)),
  };
}

export function BlockSheet({
  initial,
  onClose,
}: {
  initial: BlockDraft;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const [block, setBlock] = useState(initial);
  const change = (changes: Partial<BlockDraft>): void => setBlock({ ...block, ...changes });
  const save = useApiMutation('saveBlock', { onSuccess: onClose });
  const remove = useApiMutation('removeBlock', { onSuccess: onClose });
  const isAllDay = block.startTime === '00:00' && block.endTime === '24:00';

  const footer = (
    <>
      <ActionButton
        label={block.isSaved ? t('common.save') : t('calendar.blockIt')}
        mutation={save}
        onPress={() => save.mutate(block)}
      />
      {block.isSaved && (
        <ActionButton
          look="quietDestructive"
          label={t('calendar.removeBlock')}
          mutation={remove}
          onPress={() => remove.mutate(block)}
        />
      )}
    </>
  );
  return (
    <Sheet
      title={t('calendar.blockTime')}
      hasChanges={block !== initial}
      footer={footer}
      onClose={onClose}
    >
      <TextField
        label={t('calendar.reason')}
        maxLength={MAX_LENGTHS.blockReason}
        value={block.reason}
        onChange={(reason) => change({ reason })}
      />
      <SwitchRow
        label={t('calendar.allDay')}
        value={isAllDay}
        onChange={(isOn) =>
          change(
            isOn
              ? { startTime: '00:00', endTime: '24:00' }
              : { startTime: '12:00', endTime: '13:00' },
          )
        }
      />
      <View className="flex-row gap-3">
        <DateField
          className="flex-[4]"
          label={t('common.from')}
          value={block.startDate}
          onChange={(startDate) =>
            change({ startDate, endDate: startDate > block.endDate ? startDate : block.endDate })
          }
        />
        {!isAllDay && (
          <TimeField
            className="flex-[3]"
            label={t('calendar.starts')}
            value={block.startTime}
            onChange={(startTime) => change(moveStart(block, startTime))}
          />
        )}
      </View>
      <View className="flex-row gap-3">
        <DateField
          className="flex-[4]"
          label={t('common.to')}
          value={block.endDate}
          onChange={(endDate) => change({ endDate })}
        />
        {!isAllDay && (
          <TimeField
            isEnd
            className="flex-[3]"
            label={t('calendar.ends')}
            value={block.endTime}
            onChange={(endTime) => change({ endTime })}
          />
        )}
      </View>
    </Sheet>
  );
}
