import { clamp, range } from 'es-toolkit';
import { type Canvas, formatPolyline, type Vertex } from './Canvas';
import { mixColors } from './palettes';

const PROFILE_STEP_UNITS = 5;

/** Gives the y coordinate of a land edge at `x`. */
export type Profile = (x: number) => number;

/** Sums sine octaves. `roughness` is the amplitude ratio of successive octaves. */
export function createProfile(
  canvas: Canvas,
  { baseY, amplitude, roughness }: { baseY: number; amplitude: number; roughness: number }
): Profile {
  const baseFrequency = canvas.getRandom(0.004, 0.007);
  const octaves = range(7).map((index) => ({
    frequency: baseFrequency * 2.13 ** index,
    phase: canvas.getRandom(0, 2 * Math.PI),
    gain: amplitude * roughness ** index,
  }));
  return (x) =>
    octaves.reduce((y, wave) => y + wave.gain * Math.sin(x * wave.frequency + wave.phase), baseY);
}

export function traceProfile(canvas: Canvas, profile: Profile): string {
  const positions = range(0, canvas.width + PROFILE_STEP_UNITS, PROFILE_STEP_UNITS);
  return formatPolyline(positions.map((x) => [x, profile(x)]));
}

/** Fills the area under `profile`, fading into mist, and returns its outline. */
export function drawLand(canvas: Canvas, profile: Profile, proximity: number): string {
  const outline = `${traceProfile(canvas, profile)}V${canvas.height}H0Z`;
  const topY = Math.min(...range(0, canvas.width, 40).map(profile));
  const color = canvas.getLandColor(proximity);
  const mist = mixColors(color, canvas.palette.sky[2], 0.55 * (1 - proximity));
  canvas.fill(outline, canvas.defineGradient(topY + 30, topY + 240, [color, mist]));
  return outline;
}

/** Scatters short highlights under `profile`, densest at its edge. */
export function drawStipple(canvas: Canvas, profile: Profile, proximity: number): void {
  const marks = range(420).map(() => {
    const x = canvas.getRandomX();
    const y = profile(x) + 5 + 170 * canvas.getRandom() ** 2;
    return `M${x} ${y}h${canvas.getRandom(2, 4 + 9 * proximity)}v${1 + proximity}Z`;
  });
  canvas.fill(marks.join(''), canvas.palette.sky[2], 0.35);
}

function createJaggedLine(canvas: Canvas, from: Vertex, to: Vertex, jitter: number): Vertex[] {
  const length = Math.hypot(to[0] - from[0], to[1] - from[1]);
  if (length < 14) return [from];
  const displace = (value: number) => value + length * canvas.getRandom(-jitter, jitter);
  const middle: Vertex = [displace((from[0] + to[0]) / 2), displace((from[1] + to[1]) / 2)];
  return [
    ...createJaggedLine(canvas, from, middle, jitter),
    ...createJaggedLine(canvas, middle, to, jitter),
  ];
}

/** Draws a snow-capped mountain that is lit from `sunX`. */
function drawPeak(canvas: Canvas, summit: Vertex, baseY: number, sunX: number): void {
  const { light, sky } = canvas.palette;
  const [x, y] = summit;
  const rise = baseY - y;
  const shadeSide = sunX < x ? 1 : -1;
  const createSlope = (spread: number, jitter: number): Vertex[] => {
    const foot: Vertex = [x + shadeSide * spread * rise, baseY];
    return [...createJaggedLine(canvas, summit, foot, jitter), foot];
  };
  const shadedSlope = createSlope(1.3, 0.09).reverse();
  const outline = formatPolyline([...shadedSlope, ...createSlope(-1.3, 0.09)]);
  const shadow = formatPolyline([...shadedSlope, ...createSlope(canvas.getRandom(0, 0.3), 0.2)]);
  const snowLine = createProfile(canvas, {
    baseY: y + rise * 0.36,
    amplitude: 22,
    roughness: 0.78,
  });
  const gullies = range(46).map(() => {
    const descent = rise * canvas.getRandom(0.1, 0.8);
    const slant = canvas.getRandom(-1, 1);
    const start: Vertex = [x + slant * descent, y + descent];
    const end: Vertex = [start[0] + slant * rise * 0.16, start[1] + rise * 0.17];
    return formatPolyline([...createJaggedLine(canvas, start, end, 0.18), end]);
  });

  canvas.fill(outline, canvas.getLandColor(0.26));
  canvas.clip(outline, () => {
    canvas.fill(`${traceProfile(canvas, snowLine)}V0H0Z`, mixColors(light, sky[2], 0.3));
    canvas.fill(gullies.join(''), canvas.getLandColor(0.6), 0.5);
    canvas.fill(shadow, mixColors(canvas.getLandColor(0.7), sky[0], 0.4), 0.5);
  });
  canvas.fill(
    outline,
    canvas.defineGradient(y + rise * 0.45, baseY, [`${sky[2]}00`, `${sky[2]}c0`])
  );
}

/** Draws three peaks; the last and highest has the height `rise`. */
export function drawMassif(canvas: Canvas, baseY: number, rise: number, sunX: number): void {
  const mainX = canvas.getRandomX(0.2, 0.45) + (sunX < canvas.width / 2 ? canvas.width * 0.35 : 0);
  for (const offset of [-1, 1, 0]) {
    const height = offset === 0 ? rise : rise * canvas.getRandom(0.5, 0.75);
    const x = mainX + offset * rise * canvas.getRandom(0.6, 1);
    drawPeak(canvas, [x, baseY - height], baseY, sunX);
  }
}

/** Draws water below `horizonY`, with the mirror image of `drawReflected` and the sun's glitter. */
export function drawWater(
  canvas: Canvas,
  horizonY: number,
  sunX: number,
  drawReflected?: () => void
): void {
  const { width, height, palette } = canvas;
  const surface = `M0 ${horizonY}H${width}V${height}H0Z`;
  const colors = [mixColors(palette.sky[2], palette.water, 0.35), palette.water];
  const traceRipples = (count: number, getX: (proximity: number) => number) =>
    range(count)
      .map(() => {
        const proximity = canvas.getRandom() ** 1.6;
        const length = canvas.getRandom(8, 30) * (1 + 2.5 * proximity);
        const start = `M${getX(proximity) - length / 2} ${horizonY + 3 + proximity * (height - horizonY)}`;
        return `${start}q${length / 2} ${-2 - 6 * proximity} ${length} 0Z`;
      })
      .join('');
  const getGlitterX = (proximity: number) =>
    sunX + canvas.getRandom(-1, 1) * canvas.getRandom(20, 70 + 130 * proximity);

  const drawShore = () => drawReflected?.();
  canvas.add('g', { id: 'shore' }, () => canvas.clip(`M0 0H${width}V${horizonY}H0Z`, drawShore));
  canvas.fill(surface, canvas.defineGradient(horizonY, clamp(horizonY + 380, 0, height), colors));
  if (drawReflected) {
    const transform = `matrix(1 0 0 -0.85 0 ${1.85 * horizonY})`;
    canvas.add('use', { href: '#shore', transform, opacity: 0.5 });
  }
  const getAnyX = () => canvas.getRandomX();
  canvas.fill(traceRipples(260, getAnyX), palette.water, 0.65);
  canvas.fill(traceRipples(200, getAnyX), palette.sky[2], 0.4);
  canvas.fill(traceRipples(130, getGlitterX), palette.light, 0.85);
}

export function drawGrain(canvas: Canvas): void {
  const tile = { width: 140, height: 140, patternUnits: 'userSpaceOnUse' };
  const grain = canvas.define('pattern', tile, () => {
    for (const color of ['#ffffff', '#000000']) {
      const specks = range(900).map(
        () => `M${canvas.getRandom(0, 140)} ${canvas.getRandom(0, 140)}h1.3v1.3h-1.3Z`
      );
      canvas.fill(specks.join(''), color, 0.05);
    }
  });
  canvas.add('rect', { width: canvas.width, height: canvas.height, fill: grain });
}
