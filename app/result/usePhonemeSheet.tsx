import type { AttemptScore, PhonemeScore } from '@ttobak/api';

import { useOverlay } from '../../components/overlay/useOverlay';
import { getSyllablePhonemes } from '../../domain/feedback';
import { useStackNavigation } from '../navigation/routes';
import { PhonemeSheet } from './PhonemeSheet';

/** Returns a function that opens the sheet of one of `score`'s phonemes. */
export function usePhonemeSheet(score: AttemptScore): (phoneme: PhonemeScore) => void {
  const navigation = useStackNavigation();
  const { showSheet, closeOverlay } = useOverlay();

  function openLesson({ jamo, position }: PhonemeScore): void {
    closeOverlay();
    navigation.navigate('Sound', { jamo, position });
  }

  return (phoneme) =>
    void showSheet(
      <PhonemeSheet
        phonemes={getSyllablePhonemes(score, phoneme.syllableIndex)}
        initialPhoneme={phoneme}
        onPractise={openLesson}
      />,
    );
}
