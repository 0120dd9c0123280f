import { FREE_THEMES, PLUS_THEMES, type ThemeName } from '@ttobak/api';
import type { ReactNode } from 'react';

import { useOverlay } from '../../components/overlay/useOverlay';
import { SheetHeader } from '../../components/SheetHeader';
import { ThemePreview } from '../../components/ThemePreview';
import { Column, Row, SectionHeader } from '../../components/ui';
import { useTranslation } from '../../hooks/useAppearance';
import { useStackNavigation } from '../navigation/routes';
import { OptionTile } from './OptionTile';
import { useThemeSetting } from './useThemeSetting';

function ThemeOption({ name }: { name: ThemeName }): ReactNode {
  const navigation = useStackNavigation();
  const { t } = useTranslation();
  const { closeOverlay } = useOverlay();
  const { appliedTheme, isThemeLocked, setTheme } = useThemeSetting();
  const label = t(`settings.theme.names.${name}`);
  const isLocked = isThemeLocked(name);

  function openPaywall(): void {
    closeOverlay();
    navigation.navigate('Paywall');
  }

  return (
    <OptionTile
      label={label}
      labelIcon={isLocked ? 'lock-closed' : undefined}
      accessibilityLabel={isLocked ? t('settings.theme.locked', { name: label }) : label}
      isSelected={name === appliedTheme}
      onPress={isLocked ? openPaywall : () => setTheme(name)}
    >
      <ThemePreview name={name} height={88} />
    </OptionTile>
  );
}

export function ThemeSheet(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SheetHeader title={t('settings.theme.title')} subtitle={t('settings.theme.hint')} />
      <Column role="radiogroup" gap="md">
        <Row align="stretch">
          {FREE_THEMES.map((name) => (
            <ThemeOption key={name} name={name} />
          ))}
        </Row>
        <SectionHeader title="Ttobak Plus" color="reward" />
        <Row align="stretch">
          {PLUS_THEMES.map((name) => (
            <ThemeOption key={name} name={name} />
          ))}
        </Row>
      </Column>
    </>
  );
}
