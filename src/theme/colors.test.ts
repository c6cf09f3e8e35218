import { colorsByScheme } from './colors';

const MIN_CONTRAST = 4.5;

function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((pair) => {
    const value = Number.parseInt(pair, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_TOKENS = ['primary', 'secondary', 'tertiary', 'accentText', 'danger'];

describe.each(Object.entries(colorsByScheme))('the %s theme', (_scheme, colors) => {
  test.each([
    ['background', TEXT_TOKENS],
    ['surface', TEXT_TOKENS],
    ['raised', ['primary', 'secondary']],
    ['accent', ['onAccent']],
    ['danger', ['background']],
  ])('has legible text on %s', (fill, textTokens) => {
    const illegibleTokens = textTokens.filter(
      (token) => getContrast(colors[token], colors[fill]) < MIN_CONTRAST
    );
    expect(illegibleTokens).toEqual([]);
  });
});
