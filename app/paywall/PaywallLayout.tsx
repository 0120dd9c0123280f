import { PLUS_THEMES } from '@ttobak/api';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { FeatureRow } from '../../components/FeatureRow';
import { ThemePreview } from '../../components/ThemePreview';
import { Card, Column, Row, Screen, ScreenHeader } from '../../components/ui';
import { RADIUS } from '../../constants/layout';
import { useTranslation } from '../../hooks/useAppearance';
import { useIsCompactScreen } from '../../hooks/useIsCompactScreen';
import { LegalLinks } from '../legal/LegalLinks';
import { PaywallHero } from './PaywallHero';

interface PaywallLayoutProps {
  footer?: ReactNode;
  /** Shown below the benefits. */
  children?: ReactNode;
  /** Condenses the hero, so that `children` fit without scrolling. */
  hasTallContent?: boolean;
}

/** The parts that every state of the paywall shares. */
export function PaywallLayout({
  footer,
  children,
  hasTallContent = false,
}: PaywallLayoutProps): ReactNode {
  const { t } = useTranslation();
  const isCompact = useIsCompactScreen();

  return (
    <Screen
      header={<ScreenHeader title="Ttobak Plus" />}
      footer={footer}
      contentStyle={styles.content}
    >
      <PaywallHero isCondensed={isCompact || hasTallContent} />
      <Card radius={RADIUS.card}>
        <FeatureRow
          icon="flash"
          color="reward"
          title={t('paywall.benefits.quota.title')}
          body={t('paywall.benefits.quota.body')}
        />
        <FeatureRow
          icon="color-palette"
          color="reward"
          title={t('paywall.benefits.themes.title')}
          body={t('paywall.benefits.themes.body')}
        />
        {!isCompact && (
          <Row>
            {PLUS_THEMES.map((name) => (
              <Column key={name} flex={1}>
                <ThemePreview name={name} height={68} />
              </Column>
            ))}
          </Row>
        )}
      </Card>
      {children}
      <LegalLinks />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0, paddingBottom: 0 },
});
