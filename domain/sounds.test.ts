import { createEmptyProgress } from './progress';
import { addSoundSamples, getCommonConfusions, getWeakestSounds } from './sounds';

function createSamples(jamo, count, overrides) {
  const sample = {
    jamo,
    position: 'initial',
    patternTags: ['tense'],
    score: 40,
    errorType: 'none',
    recognizedJamo: null,
    isAttributed: true,
  };
  return Array(count).fill({ ...sample, ...overrides });
}

test('sounds with at least three samples are listed weakest first', () => {
  const progress = addSoundSamples(createEmptyProgress(), [
    ...createSamples('ㄲ', 3, { score: 70 }),
    ...createSamples('ㄸ', 3, { score: 50 }),
    ...createSamples('ㅃ', 2, { score: 10 }),
  ]);
  expect(getWeakestSounds(progress, 'tense')).toMatchObject([
    { jamo: 'ㄸ', meanScore: 50 },
    { jamo: 'ㄲ', meanScore: 70 },
  ]);
});

test('a sound is listed only under its own patterns', () => {
  const progress = addSoundSamples(createEmptyProgress(), createSamples('ㄲ', 3));
  expect(getWeakestSounds(progress, 'final')).toEqual([]);
});

test('confusions are listed most frequent first', () => {
  const progress = addSoundSamples(createEmptyProgress(), [
    ...createSamples('ㄲ', 1, { errorType: 'substitution', recognizedJamo: 'ㅋ' }),
    ...createSamples('ㄲ', 2, { errorType: 'substitution', recognizedJamo: 'ㄱ' }),
  ]);
  expect(getCommonConfusions(progress, 'tense')).toMatchObject([
    { jamo: 'ㄲ', recognizedJamo: 'ㄱ', count: 2 },
    { jamo: 'ㄲ', recognizedJamo: 'ㅋ', count: 1 },
  ]);
});

test('a distortion is not a confusion', () => {
  const samples = createSamples('ㄲ', 1, { errorType: 'distortion' });
  expect(getCommonConfusions(addSoundSamples(createEmptyProgress(), samples), 'tense')).toEqual([]);
});
