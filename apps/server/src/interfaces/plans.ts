import type { Plan } from '@fullchair/domain';

export interface Plans {
  getPlan(businessId: string): Promise<{ plan: Plan }>;
}
