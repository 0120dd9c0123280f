import type { Pattern } from '@ttobak/korean';

/** Words whose unnamed phoneme entries must map to jamo, from reported cases to unknown ones. */
export const MAPPING_TEXTS = [
  '물',
  '조금',
  '사과',
  '주세요',
  '많이',
  '만나서',
  '안녕하세요',
  '좋네요',
  '엄마',
  '빨리',
  '학교',
  '있습니다',
  '서울역',
  '좋아요',
  '밥 먹어요',
  '옷 안에',
  '사과 3개',
];

export interface MinimalPair {
  pattern: Pattern;
  text: string;
  /** `text` with `jamo` mispronounced. */
  wrongText: string;
  jamo: string;
}

export const MINIMAL_PAIRS: MinimalPair[] = [
  { pattern: 'final', text: '감', wrongText: '간', jamo: 'ㅁ' },
  { pattern: 'final', text: '사랑', wrongText: '사람', jamo: 'ㅇ' },
  { pattern: 'aspirated', text: '풀', wrongText: '불', jamo: 'ㅍ' },
  { pattern: 'aspirated', text: '기차', wrongText: '기자', jamo: 'ㅊ' },
  { pattern: 'tense', text: '뿔', wrongText: '불', jamo: 'ㅃ' },
  { pattern: 'tense', text: '싸요', wrongText: '사요', jamo: 'ㅆ' },
  { pattern: 'rl', text: '물', wrongText: '문', jamo: 'ㄹ' },
  { pattern: 'rl', text: '머리', wrongText: '멀리', jamo: 'ㄹ' },
  { pattern: 'complexVowel', text: '과', wrongText: '가', jamo: 'ㅘ' },
  { pattern: 'complexVowel', text: '쉬어요', wrongText: '시어요', jamo: 'ㅟ' },
  { pattern: 'glide', text: '별', wrongText: '벌', jamo: 'ㅕ' },
  { pattern: 'glide', text: '겨울', wrongText: '거울', jamo: 'ㅕ' },
  { pattern: 'vowel', text: '거', wrongText: '고', jamo: 'ㅓ' },
  { pattern: 'vowel', text: '커피', wrongText: '코피', jamo: 'ㅓ' },
];
