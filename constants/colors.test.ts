import { getTint, THEMES } from './colors';

const MIN_CONTRAST = 4.5;
const ACCENT_COLORS = ['primary', 'success', 'warning', 'error', 'reward'];
const TEXT_COLORS = ['onSurface', 'onSurfaceVariant', ...ACCENT_COLORS];

function parseColor(hexColor) {
  return hexColor.match(/\w\w/g).map((channel) => parseInt(channel, 16) / 255);
}

function getLuminance(channels) {
  const [red, green, blue] = channels.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** The WCAG 2 contrast of `textColor` on `backgroundColor`, under a translucent `overlayColor`. */
function getContrast(textColor, backgroundColor, overlayColor = '#00000000') {
  const overlay = parseColor(overlayColor);
  const background = parseColor(backgroundColor).map(
    (channel, index) => channel + (overlay[index] - channel) * overlay[3],
  );
  const luminances = [parseColor(textColor), background].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function getLowestContrast(textColor, backgroundColors, overlayColor?) {
  return Math.min(...backgroundColors.map((color) => getContrast(textColor, color, overlayColor)));
}

test('the contrast of black on white is 21', () => {
  expect(getContrast('#000000', '#FFFFFF')).toBeCloseTo(21);
});

describe.each(Object.entries(THEMES))('%s theme', (_name, theme) => {
  const { colors, backgroundGradient, backgroundShape, cardGradient, primaryGradient } = theme;
  const surfaces = [colors.surface, colors.surfaceHigh, colors.control, ...cardGradient];

  test.each(TEXT_COLORS)('%s text is readable on every surface', (name) => {
    expect(getLowestContrast(colors[name], surfaces)).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });

  test.each(TEXT_COLORS)('%s text is readable on the screen background', (name) => {
    expect(
      getLowestContrast(colors[name], backgroundGradient, backgroundShape),
    ).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });

  test.each(TEXT_COLORS)('%s text is readable on its own tint', (name) => {
    expect(getLowestContrast(colors[name], surfaces, getTint(colors[name]))).toBeGreaterThanOrEqual(
      MIN_CONTRAST,
    );
  });

  test('onPrimary text is readable on primary fills', () => {
    expect(
      getLowestContrast(colors.onPrimary, [colors.primary, ...primaryGradient]),
    ).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });

  test('onStreak text is readable on the streak colour', () => {
    expect(getContrast(colors.onStreak, colors.streak)).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });

  test('the label of a disabled button is readable', () => {
    expect(getContrast(colors.onSurfaceVariant, colors.progressTrack)).toBeGreaterThanOrEqual(
      MIN_CONTRAST,
    );
  });
});
