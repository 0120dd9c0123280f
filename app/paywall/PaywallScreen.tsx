import type { ReactNode } from 'react';

import { useIsOnline } from '../../hooks/useServices';
import { useEntitlement, useSession } from '../../hooks/useStores';
import { ActiveView } from './ActiveView';
import { GuestView } from './GuestView';
import { OfferView } from './OfferView';
import { PaywallLayout } from './PaywallLayout';
import { PaywallNotice } from './PaywallNotice';
import { useCheckout } from './useCheckout';

export function PaywallScreen(): ReactNode {
  const isGuest = useSession(({ user }) => user === null);
  const isOnline = useIsOnline();
  const { entitlement, isPlus } = useEntitlement((state) => state);
  const checkout = useCheckout();

  if (isGuest) return <GuestView />;
  if (isPlus && entitlement)
    return <ActiveView planId={entitlement.planId} outcome={checkout.outcome} />;
  if (!isOnline) return <PaywallLayout footer={<PaywallNotice name="offline" />} />;
  return <OfferView checkout={checkout} />;
}
