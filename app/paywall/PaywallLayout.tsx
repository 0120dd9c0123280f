import { PLUS_THEMES } from '@ttobak/api';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { FeatureRow } from '../../components/FeatureRow';
import { Artwork } from '../../components/illustrations/Artwork';
import { ThemePreview } from '../../components/ThemePreview';
import { Card, Column, Row, Screen, ScreenHeader, Text } from '../../components/ui';
import { RADIUS } from '../../constants/layout';
import { useTranslation } from '../../hooks/useAppearance';
import { useIsCompactScreen } from '../../hooks/useIsCompactScreen';
import { useEntitlement } from '../../hooks/useStores';
import { LegalLinks } from '../legal/LegalLinks';

interface PaywallLayoutProps {
  footer?: ReactNode;
  /** Shown below the benefits. */
  children?: ReactNode;
}

/** The parts that every state of the paywall shares. */
export function PaywallLayout({ footer, children }: PaywallLayoutProps): ReactNode {
  const { t } = useTranslation();
  const isCompact = useIsCompactScreen();
  const isPlus = useEntitlement((state) => state.isPlus);

  return (
    <Screen
      header={<ScreenHeader title="Ttobak Plus" />}
      footer={footer}
      contentStyle={styles.content}
    >
      <Row gap="md" style={styles.hero}>
        <Artwork name="plus" size={isCompact ? 88 : 150} />
        <Text variant={isCompact ? 'subtitle' : 'title'} color="reward" style={styles.tagline}>
          {t(isPlus ? 'paywall.active.tagline' : 'paywall.tagline')}
        </Text>
      </Row>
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
  hero: { flexGrow: 1 },
  tagline: { flex: 1 },
});
