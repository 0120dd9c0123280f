import { analyzeText } from '@ttobak/korean';
import * as fc from 'fast-check';

import { ACCEPTED_VARIANT_EXAMPLES } from '../../../scripts/evaluate/scoring/learnerErrors';
import { simulateWords } from '../../../scripts/evaluate/scoring/simulation';
import { scorePhonemes, summarizeScores } from './scoreAssessment';

/** The service scores every phoneme 88 to 98, unless `editWords` changes that. */
function scoreTranscript(text, transcript, { editWords, isSoundLesson = false } = {}) {
  const analysis = analyzeText(text);
  const words = simulateWords(analysis);
  editWords?.(words);
  const recording = { samples: new Float32Array(), segments: [] };
  return scorePhonemes({ analysis, assessment: { words, transcript }, recording, isSoundLesson });
}

function listErrors(...parameters) {
  return scoreTranscript(...parameters)
    .filter(({ errorType }) => errorType !== 'none')
    .map(({ jamo, errorType, recognizedJamo, isAttributed }) =>
      [jamo, errorType, recognizedJamo, !isAttributed && 'unattributed'].filter(Boolean).join(' '),
    );
}

function setPhonemeScore(index, score) {
  return { editWords: ([word]) => Object.assign(word.phonemes[index], { score }) };
}

describe('errors in the transcript', () => {
  test.each([
    ['딸기', '달기', ['ㄸ substitution ㄷ']],
    ['머리', '모리', ['ㅓ substitution ㅗ']],
    ['감기', '간기', ['ㅁ substitution ㄴ']],
    ['사랑을', '사람을', ['ㅇ substitution ㅁ']],
    ['같이', '가티', ['ㅊ substitution ㅌ']],
    ['수박', '수바', ['ㄱ omission']],
    ['학교', '하교', ['ㄱ omission', 'ㄲ substitution ㄱ']],
    ['하나', '아나', ['ㅎ omission']],
    ['밥', '바브', ['ㅂ insertion ㅡ']],
    ['김밥', '김바프', ['ㅂ insertion ㅡ']],
    ['포도', '포도우', ['ㅗ insertion ㅜ']],
    ['나무', '나물', ['ㅜ insertion ㄹ']],
    ['커피', '고비', ['ㅋ substitution ㄱ', 'ㅓ substitution ㅗ', 'ㅍ substitution ㅂ']],
    ['두 잔 주세요', '2잔 추세요', ['ㅈ substitution ㅊ']],
    ['머리', '멀리', ['ㄹ distortion']],
    ['아마', '하마', ['ㅏ distortion unattributed']],
  ])('%s heard as %s gives %j', (text, transcript, expected) => {
    expect(listErrors(text, transcript)).toEqual(expected);
  });

  test('gives ㅗ as ㅜ more credit than ㅗ as ㅓ', () => {
    expect(scoreTranscript('오리', '우리')[0].score).toBeGreaterThan(
      scoreTranscript('오리', '어리')[0].score,
    );
  });

  test('blames no single sound for a different word', () => {
    expect(listErrors('사과', '포도')).toEqual(
      [...'ㅅㅏㄱㅘ'].map((jamo) => `${jamo} distortion unattributed`),
    );
  });

  test('blames no missing or added sound in a different word', () => {
    const errors = listErrors('안녕하세요', '감사합니다');
    expect(errors.filter((error) => !error.endsWith('unattributed'))).toEqual([]);
  });

  test('needs a second source for an omission in a lone syllable', () => {
    expect(listErrors('밥', '바')).toEqual(['ㅂ distortion']);
    expect(listErrors('밥', '바', setPhonemeScore(2, 75))).toEqual(['ㅂ omission']);
  });

  test('needs a second source for a substitution in a lone syllable', () => {
    expect(listErrors('살', '쌀')).toEqual(['ㅅ distortion']);
    expect(listErrors('살', '쌀', setPhonemeScore(0, 75))).toEqual(['ㅅ substitution ㅆ']);
  });
});

describe('correct speech', () => {
  test.each(ACCEPTED_VARIANT_EXAMPLES)('accepts %s as %s', (text, transcript) => {
    expect(listErrors(text, transcript)).toEqual([]);
  });

  test.each([
    ['a homophone', '같이', '가치'],
    ['a homophone through a variant of the transcript', '세 개', '세계'],
    ['the particle 에 transcribed as 의', '집에 가요', '집의 가요'],
    ['a glide spelled after ㅈ', '주스', '쥬스'],
    ['native numbers transcribed as digits', '하나 둘 셋', '1 2 3'],
    ['a time transcribed as digits', '열두 시 반', '12:30'],
    ['an unscored letter read aloud after a final', '비타민C 주세요', '비타민씨 주세요'],
    ['Latin letters beyond those of the text', 'BTS를 티비로 봐요', 'bts를 tv로 봐요'],
    ['other spacing', '밥, 먹을 수 있어요', '밥먹을수있어요'],
    ['a filler', '밥 주세요', '밥 어 주세요'],
    ['a repeated word', '밥 주세요', '밥 밥 주세요'],
    ['unscored text read aloud', 'iPhone을 샀어요', '아이폰을 샀어요'],
    ['a longer vowel', '아빠', '아아빠'],
    ['a longer closure', '아빠', '압빠'],
    ['a loanword transcribed in Latin letters', '티비를 봐요', 'TV를 봐요'],
    ['a failed recognition', '사과', null],
  ])('accepts %s', (_name, text, transcript) => {
    expect(listErrors(text, transcript)).toEqual([]);
  });

  test('accepts any text as its own transcript', () => {
    const texts = fc.string({
      unit: fc.constantFrom(...'값닭의희많좋꽃잎여를할수신라 ,'),
      maxLength: 12,
    });
    fc.assert(
      fc.property(texts, (text) => listErrors(text, text).length === 0),
      { seed: 1 },
    );
  });

  test('rejects a casual variant in a lesson on that sound', () => {
    expect(listErrors('뭐예요', '머예요', { isSoundLesson: true })).toEqual(['ㅝ substitution ㅓ']);
  });
});

describe('service scores', () => {
  test('marks a low score as a distortion although the transcript matches', () => {
    expect(listErrors('사과', '사과', setPhonemeScore(3, 40))).toEqual(['ㅘ distortion']);
  });

  test('excuses a low score on a sound that natives drop', () => {
    const phonemes = scoreTranscript('전화', '전화', setPhonemeScore(3, 10));
    expect(phonemes[3]).toMatchObject({ jamo: 'ㅎ', errorType: 'none', isAttributed: false });
    expect(phonemes[3].score).toBeGreaterThanOrEqual(88);
  });
});

describe('unread words', () => {
  const unreadErrors = ['ㄴ omission unattributed', 'ㅔ omission unattributed'];
  const omitLastWord = { editWords: (words) => Object.assign(words.at(-1), { isOmitted: true }) };

  test('omits a word that neither source heard', () => {
    expect(listErrors('아니요 네', '아니요', omitLastWord)).toEqual(unreadErrors);
  });

  test('omits a word that is missing from the transcript and scored low', () => {
    const editWords = (words) => Object.assign(words.at(-1), { score: 20 });
    expect(listErrors('아니요 네', '아니요', { editWords })).toEqual(unreadErrors);
  });

  test('blames no neighbour of a skipped word for a new sound change', () => {
    expect(listErrors('옷 좀 말려', '옷 말려')).toEqual([]);
  });

  test('keeps a word that only the service heard', () => {
    expect(listErrors('아니요 네', '아니요')).toEqual([]);
  });

  test('keeps a word that only the transcript contains', () => {
    expect(listErrors('아니요 네', '아니요 네', omitLastWord)).toEqual([]);
  });

  test.each([
    ['밥 있어요', '밥'],
    ['책 한권', '책'],
    ['집에 가요', '집에'],
  ])('blames no sound when %s stops at %s', (text, transcript) => {
    const errors = listErrors(text, transcript, omitLastWord);
    expect(errors.filter((error) => !error.endsWith('omission unattributed'))).toEqual([]);
  });
});

test('an omitted phoneme lowers completeness and stays out of accuracy', () => {
  const phonemes = [
    { score: 40, errorType: 'substitution' },
    { score: 100, errorType: 'none' },
    { score: 100, errorType: 'none' },
    { score: 0, errorType: 'omission' },
  ];
  expect(summarizeScores(phonemes, [{ startMs: 0, endMs: 500 }])).toEqual({
    accuracy: 80,
    fluency: 100,
    completeness: 75,
    total: 85,
  });
});
