import { getDeviceLanguage } from './language';

test.each([
  [[], 'en'],
  [['fr-FR'], 'en'],
  [['kok-IN'], 'en'],
  [['ko-KR', 'en-US'], 'ko'],
  [['fr-FR', 'vi-VN', 'ja-JP'], 'vi'],
  [['zh-CN'], 'zh-Hans'],
  [['zh-Hant-TW'], 'zh-Hans'],
  [['JA_jp'], 'ja'],
])('%j selects %s', (languageTags, expected) => {
  expect(getDeviceLanguage(languageTags)).toBe(expected);
});
