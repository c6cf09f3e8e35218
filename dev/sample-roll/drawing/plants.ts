import { range } from 'es-toolkit';
import { type Canvas, formatPolyline, type Vertex } from './Canvas';
import type { Profile } from './terrain';

export function tracePine(canvas: Canvas, [x, y]: Vertex, height: number): string {
  const tierCount = Math.round(4 + height / 24);
  const traceSide = (side: number) =>
    range(1, tierCount + 1).flatMap((tier): Vertex[] => {
      const reach = side * height * 0.21 * (tier / tierCount) * canvas.getRandom(0.7, 1.15);
      const tipY = y - height + (height * 0.88 * (tier + canvas.getRandom(-0.2, 0.2))) / tierCount;
      return [
        [x + reach, tipY],
        [x + reach * 0.35, tipY - (height * 0.2) / tierCount],
      ];
    });
  const trunkRadius = height / 70;
  return formatPolyline([
    [x, y - height],
    ...traceSide(1),
    [x + trunkRadius, y - height * 0.13],
    [x + trunkRadius, y + 8],
    [x - trunkRadius, y + 8],
    [x - trunkRadius, y - height * 0.13],
    ...traceSide(-1).reverse(),
  ]);
}

/** Draws pines along `profile` in irregular stands. */
export function drawPines(canvas: Canvas, profile: Profile, height: number, proximity: number) {
  const phase = canvas.getRandom(0, 2 * Math.PI);
  const pines = range(0, canvas.width, Math.ceil(height * 0.2)).flatMap((gridX) => {
    const x = gridX + canvas.getRandom(0, height * 0.2);
    const vigor = 0.6 + 0.35 * Math.sin(x / 110 + phase) + canvas.getRandom(-0.2, 0.2);
    return vigor > 0.35 ? [tracePine(canvas, [x, profile(x) + height * 0.12], height * vigor)] : [];
  });
  canvas.fill(pines.join(''), canvas.getLandColor(proximity));
}

export function drawGrass(canvas: Canvas, profile: Profile, color: string): void {
  const blades = range(380).map(() => {
    const x = canvas.getRandomX();
    const height = 10 + 48 * canvas.getRandom() ** 3;
    const lean = height * canvas.getRandom(-0.5, 0.6);
    return `M${x} ${profile(x) + 4}q0 ${-height * 0.6} ${lean} ${-height}Q${x + 3} ${profile(x) - height * 0.5} ${x + 3.5} ${profile(x) + 4}`;
  });
  canvas.fill(blades.join(''), color);
}

export function drawFlowers(canvas: Canvas, profile: Profile): void {
  for (const color of ['#ff6b4a', '#ffd166', canvas.palette.light]) {
    for (let index = 0; index < 45; index++) {
      const x = canvas.getRandomX();
      const center: Vertex = [x, profile(x) + canvas.getRandom(0, 130)];
      canvas.fillCircle(center, canvas.getRandom(1.5, 4.5), color, 0.9);
    }
  }
}

export function drawPalm(canvas: Canvas, [x, y]: Vertex, height: number, color: string): void {
  const lean = canvas.getRandom(-28, 28);
  canvas.transform([x, y], height / 100, () => {
    canvas.fill(`M-2.4 3Q-2-55 ${lean - 1}-100h2Q2-55 2.6 3Z`, color);
    for (const index of range(11)) {
      const angle = -3.6 + index * 0.41 + canvas.getRandom(-0.12, 0.12);
      const length = canvas.getRandom(30, 40);
      const leaflets = range(1, 19).map((step) => {
        const fraction = step / 18;
        const ribX = lean + Math.cos(angle) * length * fraction;
        const ribY = -100 + Math.sin(angle) * length * fraction + 17 * fraction ** 2;
        const drop = 3 + 7 * Math.sin(fraction * Math.PI);
        return `L${ribX} ${ribY}l${Math.cos(angle) * 4 - 1} ${drop}L${ribX} ${ribY}`;
      });
      canvas.stroke(`M${lean}-100${leaflets.join('')}`, color, 0.85);
    }
  });
}

export function drawCactus(canvas: Canvas, origin: Vertex, height: number, color: string): void {
  const leftY = canvas.getRandom(-55, -30);
  const rightY = canvas.getRandom(-55, -30);
  const arms = `M0 ${leftY}h-9q-10 0-10-11v-19M0 ${rightY}h9q10 0 10-11v-22`;
  canvas.transform(origin, height / 100, () => {
    canvas.stroke('M0 2V-95', color, 12);
    canvas.stroke(arms, color, 8.5);
    const ribs = `M-3 0V-95M0 0V-98M3 0V-95M-19 ${leftY - 10}v-21M19 ${rightY - 10}v-24`;
    canvas.stroke(ribs, canvas.palette.sky[2], 0.5, 0.35);
  });
}

export function drawCypress(canvas: Canvas, origin: Vertex, height: number, color: string): void {
  canvas.transform(origin, height / 100, () => {
    canvas.fill('M-1.5 4V-4C-15-14-9-62 0-100C9-62 15-14 1.5-4V4Z', color);
    canvas.fill('M-2-6C-13-16-8-62 0-100C-3-60-5-30-2-6', canvas.palette.sky[2], 0.2);
  });
}
