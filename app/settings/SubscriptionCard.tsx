import type { ReactNode } from 'react';

import { Artwork } from '../../components/illustrations/Artwork';
import { Card, Column, Icon, Text } from '../../components/ui';
import { RADIUS, SPACING } from '../../constants/layout';
import { createStylesHook, useTranslation } from '../../hooks/useAppearance';
import { usePlusExpiryText } from '../../hooks/usePlusExpiryText';
import { useStackNavigation } from '../navigation/routes';

export function SubscriptionCard(): ReactNode {
  const navigation = useStackNavigation();
  const { t } = useTranslation();
  const styles = useStyles();
  const expiryText = usePlusExpiryText();

  return (
    <Card
      radius={RADIUS.card}
      onPress={() => navigation.navigate('Paywall')}
      contentStyle={styles.content}
    >
      <Artwork name="plus" size={72} />
      <Column flex={1}>
        <Text variant="title" color="reward" language="en">
          Ttobak Plus
        </Text>
        <Text variant="caption" color="onSurfaceVariant">
          {expiryText ?? t('settings.plus.offer')}
        </Text>
      </Column>
      <Icon name="chevron-forward" size={18} color="reward" />
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.sm,
    paddingLeft: SPACING.sm,
    borderColor: colors.reward,
  },
}));
