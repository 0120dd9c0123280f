import { attemptAsync, withTimeout } from 'es-toolkit';
import { useEffect, useState } from 'react';

import { useServices } from '../../hooks/useServices';
import type { Billing, BillingPlan } from '../../services/types';

const STORE_TIMEOUT_MS = 20_000;

interface BillingPlans {
  /** Null while loading, and empty when billing is unavailable. */
  plans: BillingPlan[] | null;
  reloadPlans: () => void;
}

async function loadPlans(billing: Billing): Promise<BillingPlan[]> {
  const [, status] = await attemptAsync(() => withTimeout(billing.getStatus, STORE_TIMEOUT_MS));
  return status?.isAvailable ? status.plans : [];
}

export function useBillingPlans(): BillingPlans {
  const { billing } = useServices();
  const [plans, setPlans] = useState<BillingPlan[] | null>(null);

  useEffect(() => {
    if (plans === null) void loadPlans(billing).then(setPlans);
  }, [billing, plans]);

  return { plans, reloadPlans: () => setPlans(null) };
}
