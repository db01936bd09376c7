import type { ColorName } from '@fullchair/domain';
import type { ReactNode } from 'react';
import { Text as NativeText } from 'react-native';
import type { TextProps as NativeTextProps } from 'react-native';
import { useAnnouncement } from '@/hooks/common/use-announcement';

const VARIANTS = {
  display: 'font-serif text-display',
  title: 'font-serif text-title',
  heading: 'font-serif text-heading',
  subheading: 'font-serif text-subheading',
  control: 'font-strong text-control',
  strong: 'font-strong text-body',
  body: 'font-sans text-body',
  label: 'font-strong text-small',
  small: 'font-sans text-small',
  tag: 'font-strong text-caption',
  caption: 'font-sans text-caption',
};

const TONES = {
  ink: 'text-ink',
  muted: 'text-muted',
  page: 'text-page',
  brand: 'text-brand',
  onBrand: 'text-onBrand',
  hero: 'text-hero',
  onHero: 'text-onHero',
  accentOnBrand: 'text-accentOnBrand',
  accent: 'text-accent',
  good: 'text-good',
  waiting: 'text-waiting',
  bad: 'text-bad',
} satisfies Partial<Record<ColorName, string>>;

export type Tone = keyof typeof TONES;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  tone?: Tone;
}

export function Text({
  variant = 'body',
  tone = 'ink',
  className = '',
  ...props
}: TextProps): ReactNode {
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      className={`${VARIANTS[variant]} ${TONES[tone]} ${className}`}
      {...props}
    />
  );
}

const MAX_TITLE_NAME_LENGTH = 28;

/** A name beside its picture. A long one is set smaller, so that no word has to break. */
export function NameHeading({ name }: { name: string }): ReactNode {
  return (
    <Text variant={name.length > MAX_TITLE_NAME_LENGTH ? 'heading' : 'title'} role="heading">
      {name}
    </Text>
  );
}

/** The quieter line under a title. */
export function Hint(props: TextProps): ReactNode {
  return <Text variant="small" tone="muted" {...props} />;
}

export function Problem({ children, ...props }: TextProps): ReactNode {
  useAnnouncement(children);
  if (!children) return null;
  return (
    <Hint tone="bad" role="alert" {...props}>
      {children}
    </Hint>
  );
}
