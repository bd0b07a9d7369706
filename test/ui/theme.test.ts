import { type ColorToken, darkTheme, lightTheme, tones } from '@/constants/theme';

const MIN_CONTRAST_RATIO = 4.5;

function getLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor: string, secondColor: string) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const textTokens: ColorToken[] = [
  'text',
  'textSecondary',
  'textAccent',
  'success',
  'nap',
  'danger',
];
const backgroundTokens: ColorToken[] = ['background', 'surface', 'card'];

const colorPairs: { foreground: ColorToken; background: ColorToken }[] = [
  ...textTokens.flatMap((foreground) =>
    backgroundTokens.map((background) => ({ foreground, background })),
  ),
  ...textTokens.map((background) => ({ foreground: 'textInverse' as const, background })),
  ...Object.values(tones),
  { foreground: 'onPrimary', background: 'primary' },
];

test.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('every text colour of the %s theme has a contrast of 4.5:1', (_name, { colors }) => {
  const failingPairs = colorPairs.filter(
    ({ foreground, background }) =>
      getContrastRatio(colors[foreground], colors[background]) < MIN_CONTRAST_RATIO,
  );

  expect(failingPairs).toEqual([]);
});
