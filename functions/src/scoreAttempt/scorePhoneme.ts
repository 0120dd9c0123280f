import type { PhonemeScore } from '@ttobak/api';

import type { TranscriptFinding } from './compareTranscript';
import { getPhoneticDistance } from './phoneticDistance';
import type { ServiceScore } from './serviceScores';
import type { StopMeasurement } from './stops';

/** A service score below this marks a distortion, and does not vouch for a missing word. */
const MIN_ACCEPTABLE_SERVICE_SCORE = 70;
/** A service score below this confirms a substitution or an omission in a lone syllable. */
export const MIN_GOOD_SERVICE_SCORE = 85;
/** For a phoneme that only the transcript contains: a match is not proof. */
const UNASSESSED_SCORE = 75;

// The highest score of a phoneme with each kind of error.
const INSERTION_SCORE = 20;
const SUBSTITUTION_SCORE = 40;
const SUBSTITUTION_PENALTY_PER_FEATURE = 5;
const DIFFERENT_WORD_SCORE = 25;
const PARTIAL_CREDIT_SCORE = 60;

/** Vowels so close in Seoul speech that confusing them earns partial credit. */
const CLOSE_VOWEL_PAIRS = ['ㅗㅜ', 'ㅜㅗ', 'ㅛㅠ', 'ㅠㅛ'];

interface PhonemeEvidence {
  /** Null when the service did not hear the word. */
  service: ServiceScore | null;
  /** Null without a transcript. */
  finding: TranscriptFinding | null;
  /** Null unless the phoneme is a stop that starts a phrase, and its measurement is clear. */
  stop: StopMeasurement | null;
  /** True when the whole text is one syllable, which recognizers often mishear. */
  isLoneSyllable: boolean;
}

type Verdict = Pick<PhonemeScore, 'score' | 'errorType' | 'recognizedJamo' | 'isAttributed'>;

function createVerdict(
  errorType: Verdict['errorType'],
  score: number,
  details?: Partial<Verdict>,
): Verdict {
  return { errorType, score, recognizedJamo: null, isAttributed: true, ...details };
}

function createSubstitution(jamo: string, recognizedJamo: string): Verdict {
  const score = CLOSE_VOWEL_PAIRS.includes(jamo + recognizedJamo)
    ? PARTIAL_CREDIT_SCORE
    : SUBSTITUTION_SCORE -
      SUBSTITUTION_PENALTY_PER_FEATURE * getPhoneticDistance(jamo, recognizedJamo);
  return createVerdict('substitution', score, { recognizedJamo });
}

/** Either source can drop a word that was spoken, so the other one may vouch for it. */
function isWordUnread({ service, finding }: PhonemeEvidence): boolean {
  if (!service)
    return finding === null || finding.kind === 'missingWord' || finding.kind === 'omission';
  return finding?.kind === 'missingWord' && service.word.score < MIN_ACCEPTABLE_SERVICE_SCORE;
}

function judgeFinding(
  jamo: string,
  finding: TranscriptFinding,
  isConfident: boolean,
): Verdict | null {
  switch (finding.kind) {
    case 'omission':
      return isConfident
        ? createVerdict('omission', 0)
        : createVerdict('distortion', PARTIAL_CREDIT_SCORE);
    case 'insertion':
      return createVerdict('insertion', isConfident ? INSERTION_SCORE : PARTIAL_CREDIT_SCORE, {
        recognizedJamo: finding.recognizedJamo,
      });
    case 'substitution':
      return isConfident
        ? createSubstitution(jamo, finding.recognizedJamo)
        : createVerdict('distortion', PARTIAL_CREDIT_SCORE);
    case 'lateralization':
      return createVerdict('distortion', PARTIAL_CREDIT_SCORE);
    case 'addedInitial':
      return createVerdict('distortion', PARTIAL_CREDIT_SCORE, { isAttributed: false });
    case 'differentWord':
      return createVerdict(
        'distortion',
        isConfident ? DIFFERENT_WORD_SCORE : PARTIAL_CREDIT_SCORE,
        { isAttributed: false },
      );
    case 'match':
    case 'missingWord':
      return null;
  }
}

/**
 * Combines the three kinds of evidence about one phoneme:
 *
 * 1. The service's score is the starting value and the upper limit. Agreement never raises it.
 * 2. The service overlooks single wrong sounds, so a mismatch in the transcript lowers the score and
 *    names the error. In a lone syllable it takes a second source to confirm the error.
 * 3. The recognizer corrects errors into real words, so a clearly wrong voice onset time is a
 *    substitution even when the transcript matches.
 */
export function scorePhoneme(jamo: string, evidence: PhonemeEvidence): Verdict {
  if (isWordUnread(evidence)) return createVerdict('omission', 0, { isAttributed: false });

  const { service, finding, stop, isLoneSyllable } = evidence;
  const serviceScore = Math.round(service?.score ?? UNASSESSED_SCORE);
  const stopVerdict = stop?.substitutedJamo ? createSubstitution(jamo, stop.substitutedJamo) : null;
  const isConfident =
    !isLoneSyllable || stopVerdict !== null || serviceScore < MIN_GOOD_SERVICE_SCORE;
  const verdict = (finding && judgeFinding(jamo, finding, isConfident)) ?? stopVerdict;
  if (verdict) return { ...verdict, score: Math.min(verdict.score, serviceScore) };

  const isAttributed = service?.isAttributed ?? false;
  const isDistorted = isAttributed && serviceScore < MIN_ACCEPTABLE_SERVICE_SCORE;
  return createVerdict(isDistorted ? 'distortion' : 'none', serviceScore, { isAttributed });
}
