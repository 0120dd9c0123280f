import { render, screen } from '@testing-library/react-native';

import { MouthDiagram } from '.';
import { SOUND_GUIDES } from '../../../content/sounds';
import { LipShape } from './LipShape';

async function renderPathData(element) {
  await render(element);
  return screen.container
    .queryAll((node) => node.type === 'RNSVGPath')
    .map((node) => node.props.d)
    .join('');
}

describe('MouthDiagram', () => {
  it('is one labelled image for screen readers', async () => {
    await render(
      <MouthDiagram jamo="ㄸ" position="initial" size={160} accessibilityLabel="Tongue tip up" />,
    );

    expect(screen.getByRole('image', { name: 'Tongue tip up' })).toHaveStyle({
      width: 160,
      height: 160,
    });
  });

  it('draws each of the 46 sounds differently', async () => {
    const drawings = new Set();
    for (const { jamo, position } of SOUND_GUIDES) {
      drawings.add(
        await renderPathData(
          <MouthDiagram jamo={jamo} position={position} size={160} accessibilityLabel={jamo} />,
        ),
      );
    }

    expect(drawings.size).toBe(46);
  });
});

describe('LipShape', () => {
  it('draws each of the 8 monophthongs differently', async () => {
    const drawings = new Set();
    for (const jamo of 'ㅏㅐㅓㅔㅗㅜㅡㅣ') {
      drawings.add(await renderPathData(<LipShape jamo={jamo} size={80} />));
    }

    expect(drawings.size).toBe(8);
  });
});
