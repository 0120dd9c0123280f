import {
  composeSyllable,
  decomposeSyllable,
  type Pattern,
  PHONEME_POSITIONS,
  type PhonemePosition,
} from '@ttobak/korean';

export interface LearnerError {
  kind: 'substitution' | 'omission' | 'insertion';
  position: PhonemePosition;
  jamo: string;
  /** Returns the syllables of `spoken` with the error made in the one at `index`, if it can be. */
  inject: (spoken: string[], index: number) => string[] | null;
}

/** Each pair is the expected jamo, then the one that learners say instead. */
const SUBSTITUTIONS: Record<PhonemePosition, string[]> = {
  initial: [
    'ㄲㄱ ㄸㄷ ㅃㅂ ㅉㅈ ㅆㅅ ㄲㅋ ㄸㅌ ㅃㅍ ㅉㅊ', // tense as lax or aspirated
    'ㄱㄲ ㄷㄸ ㅂㅃ ㅈㅉ ㅅㅆ ㄱㅋ ㄷㅌ ㅂㅍ ㅈㅊ', // lax as tense or aspirated
    'ㅋㄱ ㅌㄷ ㅍㅂ ㅊㅈ ㅊㅉ ㅍㅎ ㅋㅎ', // aspirated as lax, tense or a fricative
  ],
  medial: [
    'ㅓㅗ ㅗㅓ ㅡㅓ ㅓㅡ ㅡㅜ ㅜㅡ ㅗㅜ ㅜㅗ ㅗㅝ', // confused vowels
    'ㅑㅏ ㅕㅓ ㅛㅗ ㅠㅜ ㅘㅏ ㅝㅓ ㅟㅣ ㅚㅔ ㅙㅐ ㅢㅣ', // flattened diphthongs
  ],
  final: ['ㄴㅇ ㅇㄴ ㄴㅁ ㅁㄴ ㅁㅇ ㅇㅁ ㄹㄴ'],
};
const DROPPED_FINALS = 'ㄱㄷㅂㄹㄴㅁㅇ';
/** Each pair is a final, then the syllable that learners release it into. */
const RELEASED_FINALS = 'ㄱ그 ㄱ크 ㄱ쿠 ㄷ드 ㄷ트 ㅂ브 ㅂ프 ㄹ르 ㄹ루';

/** Stated here independently of the pronunciation package, so that its tags are checked. */
const JAMO_BY_TAG: [Pattern, string][] = [
  ['aspirated', 'ㅋㅌㅍㅊ'],
  ['tense', 'ㄲㄸㅃㅆㅉ'],
  ['rl', 'ㄹ'],
  ['complexVowel', 'ㅘㅙㅚㅝㅞㅟㅢ'],
  ['glide', 'ㅑㅒㅕㅖㅛㅠ'],
  ['vowel', 'ㅏㅐㅓㅔㅗㅜㅡㅣ'],
];

export function getExpectedTags({ jamo, position }: LearnerError): Pattern[] {
  const tags = JAMO_BY_TAG.filter(([, members]) => members.includes(jamo)).map(([tag]) => tag);
  return position === 'final' ? ['final', ...tags] : tags;
}

function replaceJamo(syllable: string, position: PhonemePosition, jamo: string): string {
  return composeSyllable({ ...decomposeSyllable(syllable), [position]: jamo });
}

function createError(
  kind: LearnerError['kind'],
  position: PhonemePosition,
  jamo: string,
  editSyllable: (syllable: string) => string | null,
): LearnerError {
  return {
    kind,
    position,
    jamo,
    inject(spoken, index) {
      const edited = editSyllable(spoken[index]);
      return edited === null ? null : spoken.with(index, edited);
    },
  };
}

function isOpenSyllable(syllable: string | undefined): boolean {
  return syllable !== undefined && decomposeSyllable(syllable).final === '';
}

/** The typical errors of English, Chinese, Japanese and Vietnamese speakers that Hangul can spell. */
export const LEARNER_ERRORS: LearnerError[] = [
  ...PHONEME_POSITIONS.flatMap((position) =>
    SUBSTITUTIONS[position]
      .flatMap((pairs) => pairs.split(' '))
      .map(([jamo, spokenJamo]) =>
        createError('substitution', position, jamo, (syllable) =>
          replaceJamo(syllable, position, spokenJamo),
        ),
      ),
  ),
  ...[...DROPPED_FINALS].map((jamo) =>
    createError('omission', 'final', jamo, (syllable) => replaceJamo(syllable, 'final', '')),
  ),
  ...RELEASED_FINALS.split(' ').map(([jamo, addedSyllable]) =>
    createError(
      'insertion',
      'final',
      jamo,
      (syllable) => replaceJamo(syllable, 'final', '') + addedSyllable,
    ),
  ),
  // ㅗ glides to "ow".
  createError('insertion', 'medial', 'ㅗ', (syllable) =>
    isOpenSyllable(syllable) ? `${syllable}우` : null,
  ),
  // ㅎ dropped at the start of a phrase.
  {
    kind: 'omission',
    position: 'initial',
    jamo: 'ㅎ',
    inject: (spoken, index) =>
      index === 0 ? spoken.with(0, replaceJamo(spoken[0], 'initial', 'ㅇ')) : null,
  },
  // ㄹ between vowels held as [l]: 머리 as 멀리.
  {
    kind: 'insertion',
    position: 'initial',
    jamo: 'ㄹ',
    inject: (spoken, index) =>
      isOpenSyllable(spoken[index - 1])
        ? spoken.with(index - 1, replaceJamo(spoken[index - 1], 'final', 'ㄹ'))
        : null,
  },
];

/** A text, then an accepted pronunciation. Stated independently of the pronunciation package. */
export const ACCEPTED_VARIANT_EXAMPLES = [
  '회사:훼사',
  '가져:가저',
  '시계:시게',
  '희망:히망',
  '주의:주이',
  '우리의 집:우리에 집',
  '되어:되여',
  '아니오:아니요',
  '맛있다:마딛따',
  '맛있다:마싣따',
  '김밥:김빱',
  '효과:효꽈',
  '햇살:해쌀',
  '햇살:핻쌀',
  '개미:게미',
  '얘기:예기',
  '왜요:웨요',
  '전화:저놔',
  '신문:심문',
  '감기:강기',
  '옷감:옥깜',
  '걷습니다:거씀니다',
  '학교:하꾜',
  '실례:실레',
  '그렇죠:그러초',
  '의사예요:으사예요',
  '뭐 해요:머 해요',
  '그리고:그리구',
  '밥 먹어요:밤머거요',
  '밥 먹어요:밥, 먹어요',
].map((example) => example.split(':'));
