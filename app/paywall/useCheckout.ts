import type { PlanId } from '@ttobak/api';
import { useState } from 'react';

import { useEntitlement } from '../../hooks/useStores';
import { ApiError } from '../../services/ApiError';

type CheckoutOperation = 'purchase' | 'restore';

export type CheckoutOutcome =
  | 'purchased'
  | 'pending'
  | 'cancelled'
  | 'restored'
  | 'nothingToRestore'
  | 'boundToAnotherAccount'
  | 'failed';

export interface Checkout {
  activeOperation: CheckoutOperation | null;
  /** The result of the last operation. Null while one is active. */
  outcome: CheckoutOutcome | null;
  startPurchase: (planId: PlanId) => void;
  startRestore: () => void;
}

export function useCheckout(): Checkout {
  const purchasePlan = useEntitlement((state) => state.purchasePlan);
  const restorePurchases = useEntitlement((state) => state.restorePurchases);
  const [activeOperation, setActiveOperation] = useState<CheckoutOperation | null>(null);
  const [outcome, setOutcome] = useState<CheckoutOutcome | null>(null);

  async function runOperation(
    operation: CheckoutOperation,
    sendRequest: () => Promise<CheckoutOutcome>,
  ): Promise<void> {
    setActiveOperation(operation);
    setOutcome(null);
    try {
      setOutcome(await sendRequest());
    } catch (error) {
      const isBound = error instanceof ApiError && error.code === 'alreadyExists';
      setOutcome(isBound ? 'boundToAnotherAccount' : 'failed');
    }
    setActiveOperation(null);
  }

  return {
    activeOperation,
    outcome,
    startPurchase: (planId) => void runOperation('purchase', () => purchasePlan(planId)),
    startRestore: () => void runOperation('restore', restorePurchases),
  };
}
