import { getAzureOrigins } from './config';

test('builds both origins from the region', () => {
  expect(getAzureOrigins('koreacentral')).toEqual({
    recognitionOrigin: 'https://koreacentral.stt.speech.microsoft.com',
    synthesisOrigin: 'https://koreacentral.tts.speech.microsoft.com',
  });
});

test.each(['', 'Korea Central'])('rejects the region "%s"', (region) => {
  expect(() => getAzureOrigins(region)).toThrow('region: expected an Azure region');
});
