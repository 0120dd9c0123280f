import { noop } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Billing, BillingPlan, Purchase } from '../services/types';

export const BILLING_MODES = [
  'success',
  'cancel',
  'failure',
  'pending',
  'unavailable',
  'unresponsive',
] as const;
type BillingMode = (typeof BILLING_MODES)[number];

interface FakeBillingState {
  /** `failure` rejects `purchase` and `restore`. `unavailable` also hides the plans. */
  mode: BillingMode;
  purchases: Purchase[];
}

export interface FakeBilling extends Billing {
  store: StoreApi<FakeBillingState>;
  setMode: (mode: BillingMode) => void;
}

const PLANS: BillingPlan[] = [
  { planId: 'ttobak_plus_yearly', displayPrice: '$29.99' },
  { planId: 'ttobak_plus_monthly', displayPrice: '$3.99' },
];

/** In-memory billing. Only the dev functions accept its purchase tokens. */
export function createFakeBilling(createUuid: () => string): FakeBilling {
  const store = createStore<FakeBillingState>(() => ({ mode: 'success', purchases: [] }));

  return {
    store,
    setMode: (mode) => store.setState({ mode }),

    getStatus: () => {
      const { mode, purchases } = store.getState();
      if (mode === 'unresponsive') return new Promise(noop);
      if (mode === 'unavailable') return Promise.resolve({ isAvailable: false });
      return Promise.resolve({ isAvailable: true, plans: PLANS, purchases });
    },

    purchase: (planId) => {
      const { mode } = store.getState();
      if (mode === 'failure' || mode === 'unavailable') return rejectCall(mode);
      if (mode === 'cancel') return Promise.resolve({ status: 'cancelled' });
      if (mode === 'pending') return Promise.resolve({ status: 'pending' });

      const purchase: Purchase = {
        store: 'playStore',
        purchaseToken: `fake:${planId}:${createUuid()}`,
      };
      store.setState({ purchases: [purchase] });
      return Promise.resolve({ status: 'purchased', purchase });
    },

    restore: () => {
      const { mode, purchases } = store.getState();
      if (mode === 'failure' || mode === 'unavailable') return rejectCall(mode);
      return Promise.resolve(purchases);
    },
  };
}

function rejectCall(mode: BillingMode): Promise<never> {
  return Promise.reject(new Error(`Fake billing rejected the call in mode "${mode}"`));
}
