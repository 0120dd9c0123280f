import { analyzeText, decomposeSyllable } from '@ttobak/korean';

/** The units that vary independently: each vowel, and the consonants between two vowels. */
function splitIntoUnits(spoken: string): string[] {
  const syllables = [...spoken].map(decomposeSyllable);
  return syllables
    .map(({ initial, medial, final }) => `${initial} ${medial} ${final}`)
    .join('')
    .split(' ');
}

/** Whether some combination of the variants of `text` gives `pronunciation`, which has no spaces. */
export function isPronunciationAccepted(text: string, pronunciation: string): boolean {
  const { syllables, variants } = analyzeText(text);
  const preferredForm = syllables.map(({ spoken }) => spoken).join('');
  const variantForms = variants.map(
    ({ startSyllableIndex, spoken }) =>
      preferredForm.slice(0, startSyllableIndex) +
      spoken +
      preferredForm.slice(startSyllableIndex + spoken.length),
  );
  const acceptedUnits = [preferredForm, ...variantForms].map(splitIntoUnits);
  return (
    pronunciation.length === preferredForm.length &&
    splitIntoUnits(pronunciation).every((unit, index) =>
      acceptedUnits.some((units) => units[index] === unit),
    )
  );
}
