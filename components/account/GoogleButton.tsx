import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { CONTROL_HEIGHT, RADIUS, SPACING } from '../../constants/layout';
import { useTranslation } from '../../hooks/useAppearance';
import { Text, Touchable } from '../ui';
import { GoogleLogo } from './GoogleLogo';

/** Google's light sign-in button, which is the same in every theme. */
const BRAND_COLORS = { fill: '#FFFFFF', stroke: '#747775', text: '#1F1F1F' };

interface GoogleButtonProps {
  isBusy: boolean;
  onPress: () => void;
}

export function GoogleButton({ isBusy, onPress }: GoogleButtonProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable aria-busy={isBusy} disabled={isBusy} onPress={onPress} style={styles.button}>
      {isBusy ? <ActivityIndicator color={BRAND_COLORS.text} /> : <GoogleLogo size={20} />}
      <Text variant="subtitle" align="center" style={styles.label}>
        {t(isBusy ? 'signIn.busy' : 'signIn.google')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: BRAND_COLORS.stroke,
    backgroundColor: BRAND_COLORS.fill,
  },
  label: { flexShrink: 1, color: BRAND_COLORS.text },
});
