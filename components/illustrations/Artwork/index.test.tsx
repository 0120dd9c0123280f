import { isHiddenFromAccessibility, render, screen } from '@testing-library/react-native';

import { Artwork } from '.';
import { THEMES } from '../../../constants/colors';
import { AppearanceContext } from '../../../hooks/useAppearance';

const ARTWORK_NAMES = [
  'welcome',
  'language',
  'microphone',
  'microphoneOff',
  'camera',
  'celebration',
  'streak',
  'medal',
  'trophy',
  'plan',
  'listening',
  'emptyChart',
  'locked',
  'offline',
  'error',
  'plus',
  'report',
];

async function renderArtwork(name) {
  await render(
    <AppearanceContext value={{ theme: THEMES.dark }}>
      <Artwork name={name} size={200} />
    </AppearanceContext>,
  );
}

describe('Artwork', () => {
  it('is hidden from screen readers', async () => {
    await renderArtwork('welcome');

    expect(isHiddenFromAccessibility(screen.root)).toBe(true);
  });

  it('draws a different scene for each name', async () => {
    const drawings = new Set();
    for (const name of ARTWORK_NAMES) {
      await renderArtwork(name);
      drawings.add(JSON.stringify(screen.toJSON()));
    }

    expect(drawings.size).toBe(ARTWORK_NAMES.length);
  });
});
