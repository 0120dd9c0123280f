import type { PlanId } from '@ttobak/api';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { Button, Card, Chip, Column, Row, Text } from '../../components/ui';
import { useTranslation } from '../../hooks/useAppearance';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { usePlusExpiryText } from '../../hooks/usePlusExpiryText';
import { PaywallLayout } from './PaywallLayout';
import { PaywallNotice } from './PaywallNotice';
import type { CheckoutOutcome } from './useCheckout';

const SUBSCRIPTIONS_URL =
  Platform.OS === 'ios'
    ? 'https://apps.apple.com/account/subscriptions'
    : 'https://play.google.com/store/account/subscriptions';

interface ActiveViewProps {
  planId: PlanId;
  outcome: CheckoutOutcome | null;
}

export function ActiveView({ planId, outcome }: ActiveViewProps): ReactNode {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const expiryText = usePlusExpiryText();
  const isJustActivated = outcome === 'purchased' || outcome === 'restored';

  const footer = (
    <>
      {isJustActivated && <PaywallNotice name={outcome} />}
      <Button
        variant="secondary"
        icon="open-outline"
        label={t('paywall.active.manage')}
        onPress={() => openUrl(SUBSCRIPTIONS_URL)}
      />
    </>
  );

  return (
    <PaywallLayout hasTallContent={isJustActivated} footer={footer}>
      <Card>
        <Column gap="xs">
          <Row isWrapping justify="space-between">
            <Text variant="title">{t(`paywall.plans.${planId}.name`)}</Text>
            <Chip icon="checkmark-circle" color="success" label={t('paywall.active.badge')} />
          </Row>
          <Text weight={600}>{expiryText}</Text>
          <Text variant="caption" color="onSurfaceVariant">
            {t('paywall.active.manageHint')}
          </Text>
        </Column>
      </Card>
    </PaywallLayout>
  );
}
