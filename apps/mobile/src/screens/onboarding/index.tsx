import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { QueryFallback } from '@/components/loaded';
import { Screen } from '@/components/screen';
import { useMe } from '@/hooks/services/account/use-me';
import { useBusiness } from '@/hooks/services/business/use-business';
import { useProgress } from '@/store/progress';
import { BusinessSteps } from './_components/business-steps';
import { PayoutsStep, PlanStep, ServiceStep } from './_components/setup-steps';

const LATER_STEPS = { payouts: PayoutsStep, plan: PlanStep, service: ServiceStep };

function LaterSteps(): ReactNode {
  const step = useProgress(({ onboardingStep }) => onboardingStep);
  const business = useBusiness();
  if (!step) return <Redirect href="/home" />;
  const Current = LATER_STEPS[step];
  return business.data ? (
    <Current business={business.data} />
  ) : (
    <Screen onBack={null}>
      <QueryFallback query={business} />
    </Screen>
  );
}

export function OnboardingScreen(): ReactNode {
  return useMe()?.hasBusiness ? <LaterSteps /> : <BusinessSteps />;
}
