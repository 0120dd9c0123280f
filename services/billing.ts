import { PLAN_IDS } from '@ttobak/api';
import { Platform } from 'react-native';

import type { StoreBillingModule } from '../modules/store-billing';
import type { Billing, Purchase } from './types';

export function createBilling(nativeModule: StoreBillingModule | null): Billing {
  function requireModule(): StoreBillingModule {
    if (!nativeModule) throw new Error('The StoreBilling native module is not in this build');
    return nativeModule;
  }

  return {
    getStatus: async () => {
      if (!nativeModule) return { isAvailable: false };

      const products = await nativeModule.getProducts([...PLAN_IDS]);
      const plans = PLAN_IDS.flatMap((planId) => {
        const product = products.find(({ productId }) => productId === planId);
        return product ? [{ planId, displayPrice: product.displayPrice }] : [];
      });
      if (plans.length === 0) return { isAvailable: false };

      const purchaseTokens = await nativeModule.getPurchaseTokens();
      return { isAvailable: true, plans, purchases: purchaseTokens.map(createPurchase) };
    },

    purchase: async (planId) => {
      const outcome = await requireModule().purchase(planId);
      if (outcome.status !== 'purchased') return outcome;
      return { status: 'purchased', purchase: createPurchase(outcome.purchaseToken) };
    },

    restore: async () => (await requireModule().restorePurchaseTokens()).map(createPurchase),
  };
}

function createPurchase(purchaseToken: string): Purchase {
  return { store: Platform.OS === 'ios' ? 'appStore' : 'playStore', purchaseToken };
}
