import { SILENT_INITIAL } from '../jamo';
import type { WrittenSyllable } from '../parseSyllables';
import type { SpokenSyllable } from '../pronounce';
import { applyRules } from '../rules/applyRules';
import { createJamoMap } from '../rules/consonants';
import type { ConsonantPair } from '../rules/types';
import type { Variant } from '../types';

export type ConsonantVariant = ConsonantPair & Pick<Variant, 'kind'>;

const LABIAL_INITIALS = new Set('ㅁㅂㅃㅍ');
const VELAR_INITIALS = new Set('ㄱㄲㅋ');
const LABIAL_FINALS = createJamoMap('ㄴㄷ', 'ㅁㅂ');
const VELAR_FINALS = createJamoMap('ㄴㅁㄷㅂ', 'ㅇㅇㄱㄱ');
/** For each final stop, the initials that can share its closure. */
const SHARED_CLOSURES: Partial<Record<string, string>> = {
  ㄱ: 'ㄲㅋ',
  ㅂ: 'ㅃㅍ',
  ㄷ: 'ㄲㄸㅃㅆㅉㅌㅊ',
};

/** Frequent readings of two syllables: 5 and 6 as [오륙], 밤새 [밤새] and 신라면 [신나면]. */
function findLexicalVariant(
  previous: WrittenSyllable,
  next: WrittenSyllable,
): ConsonantPair | null {
  const characters = previous.character + next.character;
  if (characters === '오육') return { final: '', initial: 'ㄹ' };
  if (characters === '밤새') return { final: 'ㅁ', initial: 'ㅅ' };
  if (previous.final === 'ㄴ' && next.token.startsWith('라면', next.indexInToken))
    return { final: 'ㄴ', initial: 'ㄴ' };
  return null;
}

/** 전화 [저놔], 은행 [으냉], 영화 [영와]. */
function dropInitialH({ final, initial }: ConsonantPair): ConsonantPair | null {
  if (initial !== 'ㅎ') return null;
  if (final === '' || final === 'ㅇ') return { final, initial: SILENT_INITIAL };
  return 'ㄴㅁㄹ'.includes(final) ? { final: '', initial: final } : null;
}

/** 신문 [심문], 감기 [강기]. Only towards the lips or the velum, never back from them. */
function assimilatePlace({ final, initial }: ConsonantPair): ConsonantPair | null {
  const assimilatedFinal =
    (LABIAL_INITIALS.has(initial) && LABIAL_FINALS.get(final)) ||
    (VELAR_INITIALS.has(initial) && VELAR_FINALS.get(final));
  return assimilatedFinal ? { final: assimilatedFinal, initial } : null;
}

/** 학교 [하꾜], 걷습니다 [거씀니다]. */
function mergeClosures({ final, initial }: ConsonantPair): ConsonantPair | null {
  return SHARED_CLOSURES[final]?.includes(initial) ? { final: '', initial } : null;
}

/** Every accepted pair of consonants between two syllables, the preferred pair included. */
export function listConsonantVariants(
  previous: SpokenSyllable,
  next: SpokenSyllable,
): ConsonantVariant[] {
  const { separator } = next.written;
  if (separator === 'pause') return [];
  const readings = previous.boundaryKinds.map((kind) =>
    applyRules(previous.written.final, next.written, kind),
  );
  const reductions = readings.flatMap((pair) =>
    [dropInitialH, assimilatePlace, mergeClosures].flatMap((reduce) => reduce(pair) ?? []),
  );
  const lexicalVariant = findLexicalVariant(previous.written, next.written);
  if (lexicalVariant) reductions.push(lexicalVariant);
  const readingKind = separator === 'space' ? 'native' : 'standard';
  return [
    ...readings.map(({ final, initial }): ConsonantVariant => ({
      final,
      initial,
      kind: readingKind,
    })),
    ...reductions.map((pair): ConsonantVariant => ({ ...pair, kind: 'native' })),
  ];
}
