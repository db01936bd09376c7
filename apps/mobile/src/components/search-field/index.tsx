import { MAX_LENGTHS } from '@fullchair/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/icon';
import { IconButton } from '@/components/icon-button';
import { BareInput, FOCUS_RING } from '@/components/text-field';
import type { Bound } from '@/hooks/common/use-schema-form';

export function SearchField({
  label,
  value,
  onChange,
  autoFocus,
}: Bound<string> & { label: string; autoFocus?: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      className={`min-h-[52px] flex-row items-center gap-2.5 rounded-control bg-panel pl-4 pr-1 ${FOCUS_RING}`}
    >
      <Icon name="search-outline" color="muted" />
      <BareInput
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        autoFocus={autoFocus}
        autoCorrect={false}
        maxLength={MAX_LENGTHS.search}
        enterKeyHint="search"
      />
      {value !== '' && (
        <IconButton
          label={t('common.clear')}
          icon="close-circle"
          color="muted"
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}
