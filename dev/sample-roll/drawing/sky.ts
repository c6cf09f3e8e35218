import { range } from 'es-toolkit';
import type { Canvas, Vertex } from './Canvas';
import { mixColors } from './palettes';

export function drawGlow(canvas: Canvas, center: Vertex, radius: number, color: string): void {
  const glow = canvas.define('radialGradient', {}, () => {
    for (const offset of [0, 0.2, 0.4, 0.7, 1]) {
      canvas.add('stop', { offset, 'stop-color': color, 'stop-opacity': 0.7 * (1 - offset) ** 2 });
    }
  });
  canvas.fillCircle(center, radius, glow);
}

function drawStars(canvas: Canvas, horizonY: number): void {
  for (let index = 0; index < 320; index++) {
    const y = horizonY * canvas.getRandom() ** 1.5;
    const radius = 0.7 + 2 * canvas.getRandom() ** 5;
    canvas.fillCircle([canvas.getRandomX(), y], radius, '#ffffff', 1 - y / horizonY);
  }
}

function drawCumulus(canvas: Canvas, origin: Vertex, scale: number): void {
  const { light, sky } = canvas.palette;
  const puffs = range(-130, 131, 20).map((x) => {
    const radius = (12 + 42 * (1 - Math.abs(x) / 140)) * canvas.getRandom(0.65, 1.15);
    return `M${x - radius} ${-radius * canvas.getRandom(0.1, 0.8)}a1 1 0 0 1 ${2 * radius} 0V0H${x - radius}Z`;
  });
  canvas.transform(origin, scale, () => {
    const shading = canvas.defineGradient(-75, 8, [light, mixColors(light, sky[1], 0.65)]);
    canvas.fill(`${puffs.join('')}M-190 0q20-11 70-11h240q50 0 80 11Z`, shading, 0.93);
  });
}

function drawCirrus(canvas: Canvas, [x, y]: Vertex): void {
  const streaks = range(5).map((index) => {
    const length = canvas.getRandom(130, 380);
    const start = `M${x + canvas.getRandom(-260, 0)} ${y + index * 9}`;
    return `${start}q${length / 2} ${-length / 17} ${length} 0q${-length / 2} 4 ${-length} 0`;
  });
  canvas.fill(streaks.join(''), canvas.palette.sky[2], canvas.palette.isNight ? 0.25 : 0.6);
}

function drawBirds(canvas: Canvas, [x, y]: Vertex): void {
  for (const index of range(Math.floor(canvas.getRandom(3, 8)))) {
    const origin: Vertex = [x + index * canvas.getRandom(20, 32), y + canvas.getRandom(-40, 40)];
    canvas.transform(origin, canvas.getRandom(0.6, 1.2), () =>
      canvas.fill('M-14-4Q-5-9 0 0Q6-10 15-7Q6-5 0 4Q-5-4-14-4', canvas.getLandColor(0.85))
    );
  }
}

/** Returns the position of the sun or moon. */
export function drawSky(canvas: Canvas, horizonY: number): Vertex {
  const { width, height, palette } = canvas;
  const sun: Vertex = [canvas.getRandomX(0.18, 0.82), horizonY * canvas.getRandom(0.3, 0.68)];
  const sunRadius = palette.isNight ? canvas.getRandom(32, 50) : canvas.getRandom(45, 100);
  const getCloudOrigin = (): Vertex => [canvas.getRandomX(), horizonY * canvas.getRandom(0.2, 0.8)];

  canvas.add('rect', { width, height, fill: canvas.defineGradient(0, horizonY, palette.sky) });
  if (palette.isNight) drawStars(canvas, horizonY);
  drawGlow(canvas, sun, sunRadius * 5, palette.sky[2]);
  for (const factor of [1.9, 1.4]) canvas.fillCircle(sun, sunRadius * factor, palette.light, 0.1);
  canvas.fillCircle(sun, sunRadius, palette.light);

  const hasCumulus = !palette.isNight && canvas.getRandom() < 0.55;
  for (const scale of [0.5, 0.75, 1.2]) {
    if (hasCumulus) drawCumulus(canvas, getCloudOrigin(), scale);
    else drawCirrus(canvas, getCloudOrigin());
  }
  if (!palette.isNight) drawBirds(canvas, [canvas.getRandomX(0.1, 0.7), horizonY * 0.35]);
  return sun;
}
