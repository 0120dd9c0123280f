import type { Translations } from '@ttobak/api';
import { josa } from 'es-hangul';
import { mapValues, upperFirst } from 'es-toolkit';
import { z } from 'zod';

/** A frame, a slot word or a sentence. A frame marks a slot as `{dish}` or `{dish:을/를}`. */
interface Phrase {
  text: string;
  translations: Translations;
}

export interface FilledFrame extends Phrase {
  /** The Korean words in the slots. */
  words: string[];
}

interface Slot {
  placeholder: string;
  type: string;
  particle: z.infer<typeof particleSchema>;
}

const SLOT_REGEX = /\{(\w+)(?::([^}]+))?\}/g;

const particleSchema = z
  .enum(['이/가', '을/를', '은/는', '와/과', '으로/로', '이에요/예요'])
  .optional();

function parseSlots(frameText: string): Slot[] {
  return [...frameText.matchAll(SLOT_REGEX)].map(([placeholder, type, particle]) => ({
    placeholder,
    type,
    particle: particleSchema.parse(particle),
  }));
}

function fillSlot(frame: FilledFrame, slot: Slot, word: Phrase): FilledFrame {
  const wordWithParticle = slot.particle ? josa(word.text, slot.particle) : word.text;
  return {
    text: frame.text.replace(slot.placeholder, wordWithParticle),
    translations: mapValues(frame.translations, (translation, language) =>
      upperFirst(translation.replace(`{${slot.type}}`, word.translations[language])),
    ),
    words: [...frame.words, word.text],
  };
}

/** Returns one sentence for each combination of the words that fit the slots of `frame`. */
export function expandFrame(frame: Phrase, wordsByType: Record<string, Phrase[]>): FilledFrame[] {
  let sentences: FilledFrame[] = [{ ...frame, words: [] }];
  for (const slot of parseSlots(frame.text)) {
    const words = wordsByType[slot.type];
    if (!words) {
      throw new Error(`Unknown slot type "${slot.type}" in frame "${frame.text}"`);
    }
    sentences = sentences.flatMap((sentence) =>
      words.map((word) => fillSlot(sentence, slot, word)),
    );
  }
  return sentences;
}
