import { type Voice, VOICES } from '@ttobak/api';
import type { ReactNode } from 'react';

import { SheetHeader } from '../../components/SheetHeader';
import { SpeakerIcon } from '../../components/SpeakerIcon';
import { Column, type IconName, IconTile, OptionRow } from '../../components/ui';
import { useTranslation } from '../../hooks/useAppearance';
import { useModelAudio } from '../../hooks/useModelAudio';
import { usePreference } from '../../hooks/usePreference';

const PREVIEW_TEXT = '안녕하세요, 만나서 반가워요.';
const VOICE_ICONS: Record<Voice, IconName> = { female: 'woman', male: 'man' };

export function VoiceSheet(): ReactNode {
  const { t } = useTranslation();
  const audio = useModelAudio();
  const [selectedVoice, setVoice] = usePreference('voice');

  function selectVoice(voice: Voice): void {
    setVoice(voice);
    void audio.playText(PREVIEW_TEXT, { voice });
  }

  return (
    <>
      <SheetHeader title={t('settings.voice.title')} subtitle={t('settings.voice.hint')} />
      <Column role="radiogroup" gap="sm">
        {VOICES.map((voice) => (
          <OptionRow
            key={voice}
            label={t(`settings.voice.${voice}`)}
            isSelected={voice === selectedVoice}
            onPress={() => selectVoice(voice)}
            leading={<IconTile icon={VOICE_ICONS[voice]} />}
            trailing={voice === selectedVoice && <SpeakerIcon audio={audio} text={PREVIEW_TEXT} />}
          />
        ))}
      </Column>
    </>
  );
}
