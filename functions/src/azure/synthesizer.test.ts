import { startAzureServer } from '../../../tests/support/azureServer';
import { createAzureSpeechSynthesizer } from './synthesizer';

jest.mock('firebase-functions/logger');

let server;
const { synthesizeSpeech } = createAzureSpeechSynthesizer(() => server.config);

beforeEach(async () => {
  server = await startAzureServer();
});
afterEach(() => server.close());

async function getSsml(text, voice = 'female', rate = 1) {
  await synthesizeSpeech(text, voice, rate);
  return server.requests[0].body.toString();
}

test('returns the audio of the response', async () => {
  server.getReply = () => ({ body: Buffer.of(1, 2, 3) });
  expect([...(await synthesizeSpeech('물', 'female', 1))]).toEqual([1, 2, 3]);
});

test.each([
  ['female', 'ko-KR-SunHiNeural'],
  ['male', 'ko-KR-InJoonNeural'],
])('uses the %s voice %s', async (voice, name) => {
  expect(await getSsml('물', voice)).toContain(`<voice name="${name}">물</voice>`);
});

test('gives a slow rate as a multiplier', async () => {
  expect(await getSsml('물', 'female', 0.6)).toContain('<prosody rate="0.6">물</prosody>');
});

test('escapes markup in the text', async () => {
  expect(await getSsml(`물 & <break time="5s"/> '`)).toContain(
    '>물 &amp; &lt;break time=&quot;5s&quot;/&gt; &#39;<',
  );
});

test('replaces characters that XML forbids, and keeps emoji', async () => {
  expect(await getSsml('가\u0000나\ud800다\uffff😀')).toContain('>가 나 다 😀<');
});

test('rejects a response without audio', async () => {
  server.getReply = () => ({ body: Buffer.alloc(0) });
  await expect(synthesizeSpeech('물', 'female', 1)).rejects.toMatchObject({ code: 'unavailable' });
});
