/** The artwork's colours, which are the same in light and dark mode. */
export const artColors = {
  outline: '#5A3314',
  ink: '#2E2418',
  cream: '#FFF3DC',
  highlight: '#FFFFFF',
  noseHighlight: '#8C7966',
  cheek: '#FF8F66',
  mouth: '#6E2A1E',
  tongue: '#FF8583',
  bandana: '#2FAE66',
  bandanaKnot: '#23914F',
  shadow: '#A9742E33',
  sleepMark: '#8587D0',
  questionMark: '#E8962E',
};

/** Props for the SVG group around a drawing; its shapes inherit them. */
export const outlineProps = {
  fill: 'none',
  stroke: artColors.outline,
  strokeWidth: 4.5,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
} as const;

export type Coat = { base: string; shade: string; ears: string; brows: string };

export const goldenCoat: Coat = {
  base: '#FFB443',
  shade: '#EE9C33',
  ears: '#D9822B',
  brows: '#B9681C',
};

const coats: Coat[] = [
  goldenCoat,
  { base: '#C98F5E', shade: '#B57A49', ears: '#8F5A30', brows: '#74451F' },
  { base: '#C3C6CF', shade: '#A9ADB9', ears: '#838897', brows: '#696E7C' },
  { base: '#F5DDB0', shade: '#E6C791', ears: '#C99A5B', brows: '#B07F41' },
  { base: '#EE9454', shade: '#DC7E3C', ears: '#B85C26', brows: '#97481A' },
];

const backgrounds = ['#FFE2B0', '#CDEBD6', '#DCDDF7', '#FBD9D3', '#CFE7F7', '#F6DCEC'];

/** Chooses the colours of a dog without a photo. One `dogId` always gives the same ones. */
export function getDogColors(dogId: string): { background: string; coat: Coat } {
  const hash = Array.from(dogId).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return { background: backgrounds[hash % backgrounds.length], coat: coats[hash % coats.length] };
}
