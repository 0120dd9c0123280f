export const LICENCE_URLS = {
  'Apache-2.0': 'https://www.apache.org/licenses/LICENSE-2.0',
  'CC BY-SA 2.0 KR': 'https://creativecommons.org/licenses/by-sa/2.0/kr/',
  MIT: 'https://spdx.org/licenses/MIT.html',
  'OFL-1.1': 'https://spdx.org/licenses/OFL-1.1.html',
};

interface CreditGroup {
  kind: 'data' | 'fonts' | 'libraries';
  credits: { name: string; author: string; licence: keyof typeof LICENCE_URLS }[];
}

export const CREDIT_GROUPS: CreditGroup[] = [
  {
    kind: 'data',
    credits: [
      {
        name: '한국어기초사전',
        author: 'National Institute of Korean Language (국립국어원)',
        licence: 'CC BY-SA 2.0 KR',
      },
      {
        name: '표준국어대사전',
        author: 'National Institute of Korean Language (국립국어원)',
        licence: 'CC BY-SA 2.0 KR',
      },
    ],
  },
  {
    kind: 'fonts',
    credits: [
      { name: 'Pretendard', author: 'Kil Hyung-jin', licence: 'OFL-1.1' },
      { name: 'Noto Sans', author: 'The Noto Project Authors', licence: 'OFL-1.1' },
      { name: 'Ionicons', author: 'Ionic', licence: 'MIT' },
      { name: 'React Native Vector Icons', author: 'Joel Arvidsson', licence: 'MIT' },
    ],
  },
  {
    kind: 'libraries',
    credits: [
      {
        name: 'React, React Native',
        author: 'Meta Platforms, Inc. and affiliates',
        licence: 'MIT',
      },
      { name: 'Expo', author: '650 Industries, Inc.', licence: 'MIT' },
      { name: 'Firebase JavaScript SDK', author: 'Google LLC', licence: 'Apache-2.0' },
      { name: 'React Navigation', author: 'React Navigation Contributors', licence: 'MIT' },
      { name: 'Reanimated, Screens', author: 'Software Mansion', licence: 'MIT' },
      { name: 'Async Storage', author: 'Facebook, Inc.', licence: 'MIT' },
      { name: 'FlashList', author: 'Shopify Inc.', licence: 'MIT' },
      { name: 'react-native-svg', author: 'Horcrux', licence: 'MIT' },
      { name: 'react-native-safe-area-context', author: 'Th3rd Wave', licence: 'MIT' },
      { name: 'react-native-view-shot', author: 'Gaëtan Renaudeau', licence: 'MIT' },
      { name: 'react-error-boundary', author: 'Brian Vaughn', licence: 'MIT' },
      { name: 'es-hangul, es-toolkit', author: 'Viva Republica, Inc.', licence: 'MIT' },
      { name: 'date-fns', author: 'Sasha Koss and Lesha Koss', licence: 'MIT' },
      { name: 'i18n-js', author: 'Nando Vieira', licence: 'MIT' },
      { name: 'async-mutex', author: 'Christian Speckner', licence: 'MIT' },
      { name: 'pure-rand', author: 'Nicolas Dubien', licence: 'MIT' },
      { name: 'Zod', author: 'Colin McDonnell', licence: 'MIT' },
      { name: 'Zustand', author: 'Paul Henschel', licence: 'MIT' },
    ],
  },
];
