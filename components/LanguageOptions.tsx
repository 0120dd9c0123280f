import type { Language } from '@ttobak/api';
import type { ReactNode } from 'react';

import { LANGUAGE_NAMES } from '../constants/languages';
import { Column, OptionRow, Text } from './ui';

const OPTIONS: { language: Language; greeting: string }[] = [
  { language: 'en', greeting: 'Hello' },
  { language: 'zh-Hans', greeting: '你好' },
  { language: 'ja', greeting: 'こんにちは' },
  { language: 'vi', greeting: 'Xin chào' },
  { language: 'ko', greeting: '안녕하세요' },
];

interface LanguageOptionsProps {
  selectedLanguage: Language;
  onSelect: (language: Language) => void;
}

export function LanguageOptions({ selectedLanguage, onSelect }: LanguageOptionsProps): ReactNode {
  return (
    <Column role="radiogroup" gap="sm">
      {OPTIONS.map(({ language, greeting }) => (
        <OptionRow
          key={language}
          label={LANGUAGE_NAMES[language]}
          labelLanguage={language}
          isSelected={language === selectedLanguage}
          onPress={() => onSelect(language)}
          trailing={
            <Text
              aria-hidden
              variant="caption"
              language={language}
              color={language === selectedLanguage ? 'onSurface' : 'onSurfaceVariant'}
            >
              {greeting}
            </Text>
          }
        />
      ))}
    </Column>
  );
}
