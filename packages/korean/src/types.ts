/** The weakness patterns, in the order that breaks ties. */
export const PATTERNS = [
  'final',
  'aspirated',
  'tense',
  'rl',
  'complexVowel',
  'glide',
  'vowel',
] as const;
export type Pattern = (typeof PATTERNS)[number];

/** `medial` is the vowel of a syllable. */
export const PHONEME_POSITIONS = ['initial', 'medial', 'final'] as const;
export type PhonemePosition = (typeof PHONEME_POSITIONS)[number];

/** One sound of the spoken form. A silent initial ㅇ is not a phoneme. */
export interface Phoneme {
  /** Compatibility jamo (U+3131 block). */
  jamo: string;
  ipa: string;
  position: PhonemePosition;
  patternTags: Pattern[];
  /** Index into `TextAnalysis.syllables`. */
  syllableIndex: number;
}

/** A written syllable and its spoken form. Digits contribute the syllables of their reading. */
export interface Syllable {
  written: string;
  spoken: string;
  phonemes: Phoneme[];
  /** Index into `TextAnalysis.words`. */
  wordIndex: number;
}

/** `unscored` covers punctuation, Latin letters, emoji, Hanja and bare jamo. */
export type WordSegment =
  { kind: 'syllable'; syllableIndex: number } | { kind: 'unscored'; text: string };

/** A run of text between spaces. */
export interface Word {
  /** The word as typed, after normalization. */
  text: string;
  /** `text` with digits spelled out in Hangul. */
  reading: string;
  /** `reading`, split into syllables and unscored text. */
  segments: WordSegment[];
}

/** Another accepted pronunciation of consecutive syllables. Variants may overlap. */
export interface Variant {
  startSyllableIndex: number;
  /** Hangul syllables that replace as many spoken syllables, from `startSyllableIndex`. */
  spoken: string;
  /**
   * `standard`: permitted by the Standard Pronunciation rules.
   * `native`: not in the standard, but usual among native speakers.
   * `casual`: accepted in a sentence, but not in a lesson on that sound (뭐 as [머]).
   */
  kind: 'standard' | 'native' | 'casual';
}

export const RULE_IDS = [
  'liaison',
  'neutralization',
  'clusterSimplification',
  'aspiration',
  'hDeletion',
  'letterName',
  'palatalization',
  'nasalization',
  'liquidNasalization',
  'lateralization',
  'tensification',
  'stemTensification',
  'modifierTensification',
  'lexicalTensification',
  'nInsertion',
  'linkingS',
  'vowelSimplification',
] as const;
export type RuleId = (typeof RULE_IDS)[number];

/** One sound change. `fromJamo` is empty for an insertion and `toJamo` for a deletion. */
export interface AppliedRule {
  id: RuleId;
  /** The syllables whose spoken form the rule changed. */
  syllableIndexes: number[];
  fromJamo: string;
  toJamo: string;
  /** The neighbouring jamo that caused the change, or an empty string. */
  triggerJamo: string;
}

export interface TextAnalysis {
  /** The input after normalization. */
  text: string;
  /** `text` with digits spelled out in Hangul. */
  reading: string;
  /** `reading` with every syllable in its spoken form. */
  pronunciation: string;
  words: Word[];
  syllables: Syllable[];
  phonemes: Phoneme[];
  variants: Variant[];
  appliedRules: AppliedRule[];
}
