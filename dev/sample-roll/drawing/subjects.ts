import type { Canvas, Vertex } from './Canvas';
import { drawGlow } from './sky';

const RED = '#e2483a';
const CREAM = '#fff6e3';
export const LAMP_COLOR = '#ffd27a';

/** A subject is a list of filled paths around its own origin, about 100 units high. */
type Subject = (ink: string) => [path: string, color: string][];

const SUBJECTS = {
  balloon: (ink) => [
    ['M-9-18C-20-36-38-48-38-68a38 36 0 0 1 76 0C38-48 20-36 9-18Z', RED],
    ['M-6-18C-13-36-25-48-25-68a25 36 0 0 1 50 0C25-48 13-36 6-18Z', CREAM],
    ['M-2-18C-5-36-10-48-10-68a10 36 0 0 1 20 0C10-48 5-36 2-18Z', '#ffb340'],
    ['M-9-18l4 11v7h10v-7l4-11h-1l-4 11h-8l-4-11Z', ink],
  ],
  sailboat: (ink) => [
    ['M0-104C-8-66-24-36-44-14H0Z', CREAM],
    ['M4-92C26-66 36-40 36-14H4Z', RED],
    ['M1-108h2v99h41Q38 1 28 3H-36Q-44 0-48-9H1Z', ink],
    ['M-52 6q50 9 104 0q-50 2-104 0M-30 15q30 6 62 0Z', `${CREAM}90`],
  ],
  canoe: (ink) => [
    ['M-6-6q-2-24 7-25q9 1 8 25ZM1-32a6 6 0 1 1 .1 0M-14-24l2-1l36 36l-3 2Z', ink],
    ['M-62-15Q0 0 62-15Q56 4 36 4H-36Q-56 4-62-15', RED],
    ['M-76 7q76 10 152 0q-76 3-152 0M-40 16q40 6 84 0Z', `${CREAM}90`],
  ],
  lighthouse: (ink) => [
    ['M0-88L-260-118v52ZM0-88L260-112v44Z', `${CREAM}30`],
    ['M-13 8L-8-78H8L13 8ZM12 8v-22h30v22Z', CREAM],
    [
      'M-11.6-16l1-16h21.2l1 16ZM-9.7-48l.9-15H8.8l.9 15ZM11-14l5-10h23l6 10ZM-9-94l9-10l9 10Z',
      RED,
    ],
    ['M-6-94H6v14H-6Z', LAMP_COLOR],
    ['M-12-81h24v3h-24ZM-2-44h4v7h-4ZM-3-7h6v15h-6ZM22-9h5v6h-5ZM32-9h5v6h-5Z', ink],
    ['M3-78h5l5 86H5Z', `${ink}30`],
  ],
  cabin: (ink) => [
    ['M-48 12V-38L-22-66L4-38H58V12Z', RED],
    ['M4-38H58V12H4Z', `${ink}60`],
    ['M-55-34L-23-70H24v-10h9v10h8L66-34H3L-22-62L-50-32Z', ink],
    ['M-38-28h11v14h-11ZM-18-28h12V2h-12ZM15-25h12v13H15ZM36-25h12v13H36Z', LAMP_COLOR],
  ],
  tent: (ink) => [
    ['M-22-62L42-54L84 8H-70Z', '#f2843a'],
    ['M-22-62L24 8H-70Z', '#ffb340'],
    ['M-22-50Q-18-14-4 8H-42Q-26-14-22-50', CREAM],
    ['M-22-63L-98 8h2l74-68ZM42-55L110 8h-2L42-53Z', ink],
  ],
  hiker: (ink) => [
    ['M-20-76q8-6 14-2v32q-10 3-17-3Z', '#ffb340'],
    [
      'M-8-46H8L16-22L17 4H10L7-20L0-32L-5-16L-14 4h-7l9-23ZM2-82a8 8 0 1 1 .1 0M27-62h2L33 4h-2Z',
      ink,
    ],
    ['M-8-79q9-5 15 1l8 15l13 4l-1 5l-17-3l-1 14H-9Z', RED],
  ],
  camel: (ink) => [
    [
      'M-34-42Q-30-62-14-68Q-2-76 8-60Q16-52 24-54Q30-58 30-72q4-7 10-3l11 4v5l-12 1Q38-42 18-38L22 3h-4L11-36L5 3H1L4-37H-16L-12 3h-4L-23-34L-31 3h-4l3-34Z',
      ink,
    ],
    ['M-19-67Q-6-76 4-66L3-48H-19ZM-13-70l3-20h7l4 20Z', RED],
    ['M-6-89a5 5 0 1 1 .1 0', CREAM],
  ],
} satisfies Record<string, Subject>;

export function drawSubject(
  canvas: Canvas,
  name: keyof typeof SUBJECTS,
  origin: Vertex,
  scale: number
): void {
  canvas.transform(origin, scale, () => {
    if (name === 'tent') drawGlow(canvas, [0, -20], 190, LAMP_COLOR);
    if (name === 'lighthouse') drawGlow(canvas, [0, -88], 60, LAMP_COLOR);
    for (const [path, color] of SUBJECTS[name](canvas.getLandColor(1))) canvas.fill(path, color);
  });
}
