import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProgressBar } from '@/components/progress-bar';
import { Body, Footer, Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { useProgress } from '@/store/progress';

const STEPS = ['trade', 'details', 'payouts', 'plan', 'service'] as const;

interface StepProps extends PropsWithChildren {
  name: (typeof STEPS)[number];
  title: string;
  detail: string;
  footer: ReactNode;
  onBack?: (() => void) | null;
}

export function Step({
  name,
  title,
  detail,
  footer,
  onBack = null,
  children,
}: StepProps): ReactNode {
  const { t } = useTranslation();
  const step = STEPS.indexOf(name) + 1;
  const progress = t('onboarding.progress', { step, steps: STEPS.length });
  return (
    <Screen title={progress} onBack={onBack}>
      <Body>
        <ProgressBar label={progress} share={step / STEPS.length} />
        <View className="gap-1.5">
          <Text variant="title" role="heading">
            {title}
          </Text>
          <Text tone="muted">{detail}</Text>
        </View>
        {children}
      </Body>
      <Footer>{footer}</Footer>
    </Screen>
  );
}

export function goToStep(onboardingStep: 'payouts' | 'plan' | 'service' | null): void {
  useProgress.setState({ onboardingStep });
}
