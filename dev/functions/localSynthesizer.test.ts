import { SLOW_SPEECH_RATE } from '@ttobak/api';
import { PitchDetector } from 'pitchy';

import { getDurationMs, sliceSamples } from '../../functions/src/audio/duration';
import { SAMPLE_RATE_HZ } from '../../functions/src/speech';
import { createLocalSpeechSynthesizer } from './localSynthesizer';

const { synthesizeSamples, synthesizeSpeech } = createLocalSpeechSynthesizer();

async function measureDurationMs(text, rate = 1) {
  return getDurationMs(await synthesizeSamples(text, 'male', rate));
}

async function measurePitchHz(voice) {
  const vowel = sliceSamples(await synthesizeSamples('아', voice, 1), 50, 114);
  const [pitchHz] = PitchDetector.forFloat32Array(vowel.length).findPitch(vowel, SAMPLE_RATE_HZ);
  return pitchHz;
}

test('returns a WAV file', async () => {
  const bytes = Buffer.from(await synthesizeSpeech('안녕하세요', 'female', 1));

  expect(bytes.toString('latin1', 0, 12)).toMatch(/^RIFF.{4}WAVE$/s);
});

test('the female voice has a clearly higher pitch than the male voice', async () => {
  expect(await measurePitchHz('female')).toBeGreaterThan(1.5 * (await measurePitchHz('male')));
});

test('slow speech is clearly longer', async () => {
  const normalMs = await measureDurationMs('안녕하세요');

  expect(await measureDurationMs('안녕하세요', SLOW_SPEECH_RATE)).toBeGreaterThan(1.5 * normalMs);
});

test('does not interpret SSML in the text', async () => {
  expect(await measureDurationMs('가 <break time="9s"/> 나')).toBeLessThan(2000);
});
