import type { ReactNode } from 'react';
import { fieldBox } from '@/components/field';
import { useDarkMode } from '@/hooks/common/use-dark-mode';
import type { MomentPickerProps } from './picker';

/** The browser's own picker, dressed as one of our fields. */
export function MomentPicker({
  label,
  mode,
  value,
  onChange,
  error,
}: MomentPickerProps): ReactNode {
  return (
    <input
      type={mode}
      aria-label={label}
      value={value}
      step={mode === 'time' ? 300 : 1}
      max={mode === 'date' ? '2099-12-31' : undefined}
      onChange={({ target }) => target.value && onChange(target.value)}
      onClick={({ currentTarget }) => currentTarget.showPicker()}
      style={{ colorScheme: useDarkMode() ? 'dark' : 'light' }}
      className={`w-full min-w-0 appearance-none border-solid bg-transparent !px-3 text-left font-sans text-control text-ink [&::-webkit-calendar-picker-indicator]:hidden ${fieldBox(error)}`}
    />
  );
}
