import sharp, { type Sharp } from 'sharp';

export const INK = '#111111';
const AMBER = '#ffb340';

/** The mark is drawn around the origin of a 1024-unit square. */
const CARD = 'x="-200" y="-250" width="400" height="500" rx="56"';
const BACK_CARD_TRANSFORMS = ['translate(-128 26) rotate(-14)', 'translate(128 26) rotate(14)'].map(
  (transform) => `${transform} scale(0.86)`
);
const SUNRISE = 'M-119 40a128 128 0 1 1 238 0Z';
const REFLECTION = 'M-104 86H104M-62 132H62M-20 178H20';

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

function drawPicture(background: string, foreground: string): string {
  return `
    <rect x="-174" y="-224" width="348" height="448" rx="32" fill="${background}"/>
    <g transform="translate(0 -24)" fill="${foreground}">
      <path d="${SUNRISE}"/>
      <path d="${REFLECTION}" stroke="${foreground}" stroke-width="24" stroke-linecap="round"/>
    </g>`;
}

const MARKS = {
  color: `${drawBackCards(['#c9741f', '#e8922a'])}
    <rect ${CARD} fill="${AMBER}"/>${drawPicture(INK, AMBER)}`,
  white: `${drawBackCards(['#fff', '#fff'])}
    <mask id="cutout"><rect ${CARD} fill="#fff"/>${drawPicture('#000', '#fff')}</mask>
    <rect ${CARD} fill="#fff" mask="url(#cutout)"/>`,
};

/** Draws Dayroll's mark, a sun on fanned photo cards. At `scale` 1 it spans 68% of the width. */
export function drawAppIcon(variant: keyof typeof MARKS, sizePx: number, scale: number): Sharp {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}"
    viewBox="-512 -512 1024 1024"><g transform="scale(${scale})">${MARKS[variant]}</g></svg>`;
  return sharp(Buffer.from(svg));
}
