import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Button, Card, Text } from '../../components/ui';
import { SPACING } from '../../constants/layout';
import { useTheme, useTranslation } from '../../hooks/useAppearance';
import { PaywallLayout } from './PaywallLayout';
import { PaywallNotice } from './PaywallNotice';
import { PlansView } from './PlansView';
import { useBillingPlans } from './useBillingPlans';
import type { Checkout } from './useCheckout';

/** Loads the store's plans, then offers them. */
export function OfferView({ checkout }: { checkout: Checkout }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { plans, reloadPlans } = useBillingPlans();

  if (plans === null) {
    return (
      <PaywallLayout>
        <Card contentStyle={styles.loading}>
          <ActivityIndicator color={colors.primary} />
          <Text color="onSurfaceVariant" align="center">
            {t('paywall.loading')}
          </Text>
        </Card>
      </PaywallLayout>
    );
  }

  if (plans.length === 0) {
    return (
      <PaywallLayout
        footer={<Button icon="refresh" label={t('common.retry')} onPress={reloadPlans} />}
      >
        <PaywallNotice name="unavailable" />
      </PaywallLayout>
    );
  }

  return <PlansView plans={plans} checkout={checkout} />;
}

const styles = StyleSheet.create({
  loading: { paddingVertical: SPACING.xxl },
});
