import { darkTheme, lightTheme } from '../../src/theme';

function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map(index => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const SURFACES = ['screenBackground', 'cardBackground', 'controlBackground'];
const TEXT_PAIRS = [
  ...['textPrimary', 'textMuted', 'accent', 'danger'].flatMap(text =>
    SURFACES.map(surface => [text, surface]),
  ),
  ['textPrimary', 'selectedSegment'],
  ['onToast', 'toastBackground'],
  ['onViewer', 'viewerBackground'],
];

test('black on white has the WCAG ratio of 21', () => {
  expect(getContrastRatio('#000000', '#FFFFFF')).toBeCloseTo(21);
});

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('%s theme', (_name, { colors, tones }) => {
  test.each(TEXT_PAIRS)('%s on %s has a contrast of at least 4.5', (text, surface) => {
    expect(getContrastRatio(colors[text], colors[surface])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(Object.keys(tones))('the %s tone has a contrast of at least 4.5', name => {
    expect(getContrastRatio(tones[name].foreground, tones[name].background)).toBeGreaterThanOrEqual(
      4.5,
    );
  });

  test.each(SURFACES)('a control border on %s has a contrast of at least 3', surface => {
    expect(getContrastRatio(colors.controlBorder, colors[surface])).toBeGreaterThanOrEqual(3);
  });
});
