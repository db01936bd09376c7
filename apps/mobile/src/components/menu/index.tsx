import { useState } from 'react';
import type { ReactNode } from 'react';
import type { Option } from '@/components/chips';
import type { IconName } from '@/components/icon';
import { IconButton } from '@/components/icon-button';
import { OptionSheet } from '@/components/option-sheet';

export type MenuItem = Option<() => unknown> | false;

export function MenuSheet({
  items,
  ...sheet
}: {
  title: string;
  items: MenuItem[];
  onClose(): void;
}): ReactNode {
  return (
    <OptionSheet
      {...sheet}
      options={items.filter((item) => item !== false)}
      onChange={(act) => act()}
    />
  );
}

export function MenuButton({
  title,
  items,
  icon = 'ellipsis-horizontal',
}: {
  title: string;
  items: MenuItem[];
  icon?: IconName;
}): ReactNode {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <IconButton label={title} icon={icon} onPress={() => setOpen(true)} />
      {isOpen && <MenuSheet title={title} items={items} onClose={() => setOpen(false)} />}
    </>
  );
}
