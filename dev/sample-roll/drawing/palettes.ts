export interface Palette {
  /** From the zenith to the horizon. */
  sky: [string, string, string];
  /** From the most distant land to the nearest. */
  land: [string, string, string, string];
  water: string;
  light: string;
  isNight: boolean;
}

function definePalette(sky: Palette['sky'], land: Palette['land'], water: string): Palette {
  return { sky, land, water, light: '#fff8e4', isNight: false };
}

export const PALETTES = {
  dawn: definePalette(
    ['#5f82c4', '#f3b1b0', '#ffe6bd'],
    ['#d9aebd', '#8f7fb0', '#4a4c85', '#1b2145'],
    '#4b66a8'
  ),
  noon: definePalette(
    ['#1672c9', '#62b8e8', '#e2f4f2'],
    ['#9cc6de', '#539f9c', '#2b7356', '#0f3530'],
    '#0b84ad'
  ),
  golden: definePalette(
    ['#e27a3f', '#ffbe63', '#fff0c2'],
    ['#f0b878', '#d9803f', '#8f4028', '#35181c'],
    '#2f6f78'
  ),
  dusk: definePalette(
    ['#2b2a73', '#c7548a', '#ffb977'],
    ['#d77b8c', '#8d4685', '#4a2a66', '#1a1336'],
    '#3b2f7d'
  ),
  mint: definePalette(
    ['#2f96a3', '#a2d9c6', '#fbf3cf'],
    ['#b0d3b6', '#68a992', '#2f7670', '#0e3440'],
    '#17828c'
  ),
  night: {
    ...definePalette(
      ['#0f1d55', '#2a54a3', '#8cc0e0'],
      ['#6c9bcf', '#3c66a6', '#213e78', '#0b1634'],
      '#1a3678'
    ),
    isNight: true,
  },
  terracotta: definePalette(
    ['#14809f', '#74cacd', '#fdebc8'],
    ['#efc3a0', '#e38b58', '#b34a32', '#431b22'],
    '#0f8592'
  ),
  frost: definePalette(
    ['#3f66b3', '#aabdec', '#fde9e6'],
    ['#c0c6e8', '#8496cf', '#435e9a', '#15254a'],
    '#335c9e'
  ),
  ember: definePalette(
    ['#96264d', '#f2613f', '#ffd382'],
    ['#f0905f', '#c2484a', '#6f2444', '#26112b'],
    '#64244f'
  ),
  spring: definePalette(
    ['#4393d9', '#aedaf0', '#fff6d6'],
    ['#aecdc4', '#a6c45f', '#4f8f3f', '#153a2a'],
    '#2a87ad'
  ),
  twilight: {
    ...definePalette(
      ['#122552', '#23808c', '#f5dfa0'],
      ['#7db5a5', '#3b858c', '#1d4f6b', '#0a1c33'],
      '#164a6b'
    ),
    isNight: true,
  },
};

export type PaletteName = keyof typeof PALETTES;

/** Interpolates two `#rrggbb` colors; `fraction` 0 is `from`. */
export function mixColors(from: string, to: string, fraction: number): string {
  const target = Buffer.from(to.slice(1), 'hex');
  const channels = Buffer.from(from.slice(1), 'hex').map((value, index) =>
    Math.round(value + (target.readUInt8(index) - value) * fraction)
  );
  return `#${Buffer.from(channels).toString('hex')}`;
}
