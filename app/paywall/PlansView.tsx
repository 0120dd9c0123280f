import { type ReactNode, useState } from 'react';

import { Button, Column, OptionRow, Text } from '../../components/ui';
import { useTranslation } from '../../hooks/useAppearance';
import type { BillingPlan } from '../../services/types';
import { PaywallLayout } from './PaywallLayout';
import { PaywallNotice } from './PaywallNotice';
import type { Checkout } from './useCheckout';

interface PlansViewProps {
  /** Not empty. The first plan is preselected. */
  plans: BillingPlan[];
  checkout: Checkout;
}

export function PlansView({ plans, checkout }: PlansViewProps): ReactNode {
  const { t } = useTranslation();
  const [selectedPlan, setSelectedPlan] = useState(plans[0]);
  const { activeOperation, outcome, startPurchase, startRestore } = checkout;

  function formatPrice({ planId, displayPrice }: BillingPlan): string {
    return t(`paywall.plans.${planId}.price`, { price: displayPrice });
  }

  const footer = (
    <>
      {outcome && <PaywallNotice name={outcome} />}
      <Column>
        <Button
          label={t('paywall.subscribe', { price: formatPrice(selectedPlan) })}
          isBusy={activeOperation === 'purchase'}
          isDisabled={activeOperation === 'restore'}
          onPress={() => startPurchase(selectedPlan.planId)}
        />
        <Button
          variant="text"
          label={t('paywall.restore')}
          isBusy={activeOperation === 'restore'}
          isDisabled={activeOperation === 'purchase'}
          onPress={startRestore}
        />
      </Column>
    </>
  );

  return (
    <PaywallLayout hasTallContent footer={footer}>
      <Column role="radiogroup" gap="sm">
        {plans.map((plan) => (
          <OptionRow
            key={plan.planId}
            label={t(`paywall.plans.${plan.planId}.name`)}
            trailing={
              <Text variant="subtitle" weight={800}>
                {formatPrice(plan)}
              </Text>
            }
            isSelected={plan.planId === selectedPlan.planId}
            onPress={() => setSelectedPlan(plan)}
          />
        ))}
      </Column>
      <Text variant="caption" size={12} color="onSurfaceVariant" align="center">
        {t('paywall.renewalTerms')}
      </Text>
    </PaywallLayout>
  );
}
