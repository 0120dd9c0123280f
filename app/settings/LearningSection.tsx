import type { ReactNode } from 'react';

import { ListGroup } from '../../components/ListGroup';
import { useOverlay } from '../../components/overlay/useOverlay';
import { LANGUAGE_NAMES } from '../../constants/languages';
import { useTranslation } from '../../hooks/useAppearance';
import { usePreference } from '../../hooks/usePreference';
import { usePreferences } from '../../hooks/useStores';
import { LanguageSheet } from './LanguageSheet';
import { SettingRow, SwitchRow } from './SettingRow';
import { VoiceSheet } from './VoiceSheet';

export function LearningSection(): ReactNode {
  const { t } = useTranslation();
  const { showSheet } = useOverlay();
  const { uiLang, nativeLang, voice } = usePreferences((preferences) => preferences);
  const [isRomanizationShown, setIsRomanizationShown] = usePreference('isRomanizationShown');

  return (
    <ListGroup title={t('settings.sections.learning')}>
      <SettingRow
        icon="language"
        title={t('settings.uiLang.title')}
        detail={LANGUAGE_NAMES[uiLang]}
        onPress={() => void showSheet(<LanguageSheet preference="uiLang" />)}
      />
      <SettingRow
        icon="bulb"
        title={t('settings.nativeLang.title')}
        detail={LANGUAGE_NAMES[nativeLang]}
        onPress={() => void showSheet(<LanguageSheet preference="nativeLang" />)}
      />
      <SettingRow
        icon="volume-high"
        title={t('settings.voice.title')}
        detail={t(`settings.voice.${voice}`)}
        onPress={() => void showSheet(<VoiceSheet />)}
      />
      <SwitchRow
        icon="chatbox-ellipses"
        title={t('settings.romanization.title')}
        detail={t('settings.romanization.hint')}
        isOn={isRomanizationShown}
        onChange={setIsRomanizationShown}
      />
    </ListGroup>
  );
}
