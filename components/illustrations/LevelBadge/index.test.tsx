import { isHiddenFromAccessibility, render, screen } from '@testing-library/react-native';

import { LevelBadge } from '.';
import { LEVELS } from '../../../domain/levels';

async function renderFillColors(element) {
  await render(element);
  const paths = screen.container.queryAll((node) => node.type === 'RNSVGPath');
  return new Set(paths.map((path) => path.props.fill?.payload));
}

describe('LevelBadge', () => {
  it('is hidden from screen readers', async () => {
    await render(<LevelBadge level={8} size={180} hasRays />);

    expect(isHiddenFromAccessibility(screen.root)).toBe(true);
  });

  it('has different colours for each level', async () => {
    const palettes = new Set();
    for (const { level } of LEVELS) {
      const colors = await renderFillColors(<LevelBadge level={level} size={46} />);
      palettes.add([...colors].sort().join());
    }

    expect(palettes.size).toBe(LEVELS.length);
  });

  it('keeps none of the colours of its level when locked', async () => {
    const unlockedColors = await renderFillColors(<LevelBadge level={2} size={46} />);
    const lockedColors = await renderFillColors(<LevelBadge level={2} size={46} isLocked />);

    expect([...lockedColors].filter((color) => unlockedColors.has(color))).toEqual([]);
  });
});
