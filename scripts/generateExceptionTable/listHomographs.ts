import { KINDS_BY_CODE } from '@ttobak/korean/src/exceptions/exceptionTable';
import { classifyInflection, type Lexicon } from '@ttobak/korean/src/grammar/inflections';
import { isConsonantEnding, isParticleSequence } from '@ttobak/korean/src/grammar/suffixes';
import { applyRules } from '@ttobak/korean/src/rules/applyRules';
import type { BoundaryKind } from '@ttobak/korean/src/rules/types';
import { invert } from 'es-toolkit';

import { BEGINNER_RANK, indexRanks, RARE_RANK, UNRATED_RANK } from './headwords';
import { findKindCode, type Example } from './labelBoundaries';
import { listWordCorrections } from './listWordCorrections';
import type { Row } from './readRows';

/** A word whose boundary grammar classifies as `inflectedKind`. */
interface Candidate extends Example {
  inflectedKind: BoundaryKind;
  /** The code of a dictionary word that is pronounced like the inflected form. */
  equivalentCode: string;
}

const CODES_BY_KIND = invert(KINDS_BY_CODE);
const FREQUENT_ENDING = /^[고기다지]$/;
const FREQUENT_PARTICLE = /^[가과도]$/;

/** Orders the reading of a word and the reading of the inflected form that is spelled like it. */
function combineCodes(candidate: Candidate, ranks: Map<string, number>): string {
  const { boundary, codes, rank, inflectedKind, equivalentCode } = candidate;
  const { left, right, previous } = boundary;
  const baseRank = ranks.get(isConsonantEnding(right) ? `${left}다` : left);
  if (baseRank === undefined || rank === BEGINNER_RANK || codes.includes(equivalentCode))
    return codes;
  const inflectedCode = CODES_BY_KIND[inflectedKind];
  const isFrequentParticle =
    FREQUENT_PARTICLE.test(right) && isParticleSequence(right, previous.final);
  const isInflectionPreferred =
    (FREQUENT_ENDING.test(right) && baseRank < rank) ||
    (isFrequentParticle && baseRank === BEGINNER_RANK && rank === UNRATED_RANK);
  return isInflectionPreferred ? inflectedCode + codes : codes + inflectedCode;
}

/**
 * The learner's words that grammar would misread as inflected forms. Where that form exists too
 * (신고 is a noun and a form of 신다), both readings are accepted and the more frequent is preferred.
 * A rare word never overrides grammar, and a beginner's word (감기) always does.
 */
export function listHomographs(
  examples: Example[],
  entries: Row[],
  lexicon: Lexicon,
): Map<string, string> {
  const ranks = indexRanks(entries, ({ text }) => [text]);
  const candidates = examples.flatMap((example): Candidate[] => {
    const { boundary, rank } = example;
    const kind = rank < RARE_RANK && classifyInflection(boundary, lexicon)?.[0];
    if (!kind) return [];
    const code = findKindCode(boundary, applyRules(boundary.previous.final, boundary.next, kind));
    return code ? [{ ...example, inflectedKind: kind, equivalentCode: code }] : [];
  });
  const corrections = listWordCorrections(
    candidates,
    ({ codes, equivalentCode }) => codes !== equivalentCode,
  );
  return new Map(corrections.map(([key, candidate]) => [key, combineCodes(candidate, ranks)]));
}
