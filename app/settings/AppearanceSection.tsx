import type { ReactNode } from 'react';

import { ListGroup } from '../../components/ListGroup';
import { useOverlay } from '../../components/overlay/useOverlay';
import { useTranslation } from '../../hooks/useAppearance';
import { usePreference } from '../../hooks/usePreference';
import { SettingRow, SwitchRow } from './SettingRow';
import { TextSizeRow } from './TextSizeRow';
import { ThemeSheet } from './ThemeSheet';
import { useThemeSetting } from './useThemeSetting';

export function AppearanceSection(): ReactNode {
  const { t } = useTranslation();
  const { showSheet } = useOverlay();
  const { appliedTheme } = useThemeSetting();
  const [isHapticsEnabled, setIsHapticsEnabled] = usePreference('isHapticsEnabled');

  return (
    <ListGroup title={t('settings.sections.appearance')}>
      <SettingRow
        icon="color-palette"
        title={t('settings.theme.title')}
        detail={t(`settings.theme.names.${appliedTheme}`)}
        onPress={() => void showSheet(<ThemeSheet />)}
      />
      <TextSizeRow />
      <SwitchRow
        icon="pulse"
        title={t('settings.haptics.title')}
        detail={t('settings.haptics.hint')}
        isOn={isHapticsEnabled}
        onChange={setIsHapticsEnabled}
      />
    </ListGroup>
  );
}
