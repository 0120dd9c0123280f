import type { PhonemeScore } from '@ttobak/api';

import type { TranscriptFinding } from './compareTranscript';
import { getPhoneticDistance } from './phoneticDistance';
import { findSubstitutedStop } from './stops';

/** A service score below this marks a distortion, and does not vouch for a missing word. */
const MIN_ACCEPTABLE_SERVICE_SCORE = 70;
/** A service score below this confirms a substitution in a lone syllable. */
const MIN_GOOD_SERVICE_SCORE = 85;
/** For a phoneme that only the transcript contains: a match is not proof. */
const UNASSESSED_SCORE = 75;

// The highest score of a phoneme with each kind of error.
const ADDED_VOWEL_SCORE = 20;
const SUBSTITUTION_SCORE = 40;
const SUBSTITUTION_PENALTY_PER_FEATURE = 5;
const DIFFERENT_WORD_SCORE = 25;
const PARTIAL_CREDIT_SCORE = 60;

/** Vowels so close in Seoul speech that confusing them earns partial credit. */
const CLOSE_VOWEL_PAIRS = ['ㅗㅜ', 'ㅜㅗ', 'ㅛㅠ', 'ㅠㅛ'];

export interface PhonemeEvidence {
  /** Null when the service did not hear the word. */
  service: { score: number; isAttributed: boolean } | null;
  /** Null without a transcript. */
  finding: TranscriptFinding | null;
  voiceOnsetTimeMs: number | undefined;
  /** True when the whole text is one syllable, which recognizers often mishear. */
  isLoneSyllable: boolean;
}

type Verdict = Pick<PhonemeScore, 'score' | 'errorType' | 'recognizedJamo' | 'isAttributed'>;

function getSubstitutionScore(jamo: string, recognizedJamo: string): number {
  if (CLOSE_VOWEL_PAIRS.includes(jamo + recognizedJamo)) return PARTIAL_CREDIT_SCORE;
  return (
    SUBSTITUTION_SCORE -
    SUBSTITUTION_PENALTY_PER_FEATURE * getPhoneticDistance(jamo, recognizedJamo)
  );
}

/** Either source can drop a word that was spoken, so the other one may vouch for it. */
function isWordUnread({ service, finding }: PhonemeEvidence): boolean {
  if (service)
    return finding?.kind === 'missingWord' && service.score < MIN_ACCEPTABLE_SERVICE_SCORE;
  return finding === null || finding.kind === 'missingWord' || finding.kind === 'omission';
}

/**
 * Combines the three kinds of evidence about one phoneme. The service's score is the starting value.
 * The service overlooks single wrong sounds, so a mismatch in the transcript or a clearly wrong
 * voice onset time caps that score and names the error. Agreement never raises it.
 */
export function scorePhoneme(jamo: string, evidence: PhonemeEvidence): Verdict {
  const { service, finding, voiceOnsetTimeMs, isLoneSyllable } = evidence;
  const serviceScore = Math.round(service?.score ?? UNASSESSED_SCORE);
  const createVerdict = (
    errorType: Verdict['errorType'],
    maxScore: number,
    recognizedJamo: string | null = null,
  ): Verdict => ({
    score: Math.min(serviceScore, maxScore),
    errorType,
    recognizedJamo,
    isAttributed: true,
  });
  const createSubstitution = (recognizedJamo: string): Verdict =>
    createVerdict('substitution', getSubstitutionScore(jamo, recognizedJamo), recognizedJamo);

  if (isWordUnread(evidence)) return { ...createVerdict('omission', 0), isAttributed: false };

  const measuredStop =
    voiceOnsetTimeMs === undefined ? null : findSubstitutedStop(jamo, voiceOnsetTimeMs);
  switch (finding?.kind) {
    case 'omission':
      return createVerdict('omission', 0);
    case 'addedVowel':
      return createVerdict('insertion', ADDED_VOWEL_SCORE, finding.recognizedJamo);
    case 'lateralization':
      return createVerdict('distortion', PARTIAL_CREDIT_SCORE);
    case 'substitution':
    case 'differentWord': {
      const isConfident =
        !isLoneSyllable || measuredStop !== null || serviceScore < MIN_GOOD_SERVICE_SCORE;
      if (finding.kind === 'substitution') {
        return isConfident
          ? createSubstitution(finding.recognizedJamo)
          : createVerdict('distortion', PARTIAL_CREDIT_SCORE);
      }
      return {
        ...createVerdict('distortion', isConfident ? DIFFERENT_WORD_SCORE : PARTIAL_CREDIT_SCORE),
        isAttributed: false,
      };
    }
    case 'addedConsonant':
      return { ...createVerdict('distortion', PARTIAL_CREDIT_SCORE), isAttributed: false };
  }
  if (measuredStop !== null) return createSubstitution(measuredStop);

  const isAttributed = service?.isAttributed ?? false;
  const isDistorted = isAttributed && serviceScore < MIN_ACCEPTABLE_SERVICE_SCORE;
  return { ...createVerdict(isDistorted ? 'distortion' : 'none', serviceScore), isAttributed };
}
