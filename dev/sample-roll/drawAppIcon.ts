import sharp, { type Sharp } from 'sharp';

export const INK = '#111111';
const AMBER = '#ffb340';

/** The mark is drawn around the origin of a 1024-unit square. */
const CARD = 'x="-200" y="-250" width="400" height="500" rx="56"';
const BACK_CARD_TRANSFORMS = ['translate(-128 26) rotate(-14)', 'translate(128 26) rotate(14)'].map(
  (transform) => `${transform} scale(0.86)`
);
const SUN = 'cx="48" cy="-84" r="82"';
const RIDGE = 'M-200 128L-84 8L22 118L88 62L200 160V250H-200Z';

function drawBackCards(colors: string[]): string {
  const cards = BACK_CARD_TRANSFORMS.map(
    (transform, index) => `<rect ${CARD} transform="${transform}" fill="${colors[index]}"/>`
  );
  return `
    <mask id="gap" maskUnits="userSpaceOnUse" x="-512" y="-512" width="1024" height="1024">
      <circle r="512" fill="#fff"/><rect ${CARD} stroke="#000" stroke-width="40"/>
    </mask>
    <g mask="url(#gap)">${cards.join('')}</g>`;
}

function drawPicture(color: string): string {
  return `
    <clipPath id="picture"><rect x="-172" y="-222" width="344" height="444" rx="30"/></clipPath>
    <g fill="${color}" clip-path="url(#picture)"><circle ${SUN}/><path d="${RIDGE}"/></g>`;
}

const MARKS = {
  color: `${drawBackCards(['#b5651d', '#e08a24'])}<rect ${CARD} fill="${AMBER}"/>${drawPicture(INK)}`,
  white: `${drawBackCards(['#fff', '#fff'])}
    <mask id="cutout"><rect ${CARD} fill="#fff"/>${drawPicture('#000')}</mask>
    <rect ${CARD} fill="#fff" mask="url(#cutout)"/>`,
};

/** Draws Dayroll's mark, a sun on fanned photo cards. At `scale` 1 it spans 68% of the width. */
export function drawAppIcon(variant: keyof typeof MARKS, sizePx: number, scale: number): Sharp {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}"
    viewBox="-512 -512 1024 1024"><g transform="scale(${scale})">${MARKS[variant]}</g></svg>`;
  return sharp(Buffer.from(svg));
}
