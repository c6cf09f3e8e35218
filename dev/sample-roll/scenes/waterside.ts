import { range } from 'es-toolkit';
import type { Canvas } from '../drawing/Canvas';
import { mixColors } from '../drawing/palettes';
import { drawFlowers, drawPalm, drawPines, tracePine } from '../drawing/plants';
import { drawSky } from '../drawing/sky';
import { drawSubject, LAMP_COLOR } from '../drawing/subjects';
import { createProfile, drawLand, drawMassif, drawWater } from '../drawing/terrain';
import { drawRock } from './drylands';
import { drawForeground } from './highlands';

export function drawLake(canvas: Canvas): void {
  const horizonY = canvas.getRandomY(0.5, 0.66);
  const [sunX] = drawSky(canvas, horizonY);
  drawWater(canvas, horizonY, sunX, () => {
    drawMassif(canvas, horizonY, horizonY * canvas.getRandom(0.5, 0.75), sunX);
    for (const proximity of [0.45, 0.75]) {
      const baseY = horizonY - 90 * (0.9 - proximity);
      const shore = createProfile(canvas, {
        baseY,
        amplitude: 34 * (1 - proximity),
        roughness: 0.4,
      });
      drawLand(canvas, shore, proximity);
      drawPines(canvas, shore, 85 * proximity, proximity);
    }
  });
  drawSubject(canvas, 'canoe', [canvas.getRandomX(0.3, 0.7), horizonY + 150], 1.3);
  const ground = drawForeground(canvas);
  const standX = canvas.getRandom() < 0.5 ? 0.02 : 0.84;
  for (const x of range(3).map(() => canvas.getRandomX(standX, standX + 0.15))) {
    const pine = tracePine(canvas, [x, ground(x) + 20], canvas.getRandom(200, 480));
    canvas.fill(pine, canvas.getLandColor(1));
  }
}

export function drawCoast(canvas: Canvas): void {
  const horizonY = canvas.getRandomY(0.42, 0.62);
  const [sunX] = drawSky(canvas, horizonY);
  drawWater(canvas, horizonY, sunX);
  const isCliffLeft = sunX > canvas.width / 2;
  const toX = (inset: number) => canvas.width * (isCliffLeft ? inset : 1 - inset);

  for (const proximity of [0.15, 0.4, 0.7]) {
    const baseY = horizonY + 480 * proximity ** 2;
    const height = 30 + proximity * canvas.getRandom(300, 400);
    const radius = canvas.width * (0.62 - 0.4 * proximity);
    const surf = { cx: toX(0), cy: baseY, rx: radius + height * 0.55, ry: 3 + 16 * proximity };
    canvas.add('ellipse', { ...surf, fill: canvas.palette.light, 'fill-opacity': 0.6 });
    drawRock(canvas, { base: [toX(0), baseY], radius, height, proximity });
    if (proximity === 0.7) {
      drawSubject(canvas, 'lighthouse', [toX(0.2), baseY - height + 4], canvas.getRandom(1.6, 2));
    }
  }
  drawSubject(canvas, 'sailboat', [toX(canvas.getRandom(0.65, 0.85)), horizonY + 130], 1);
  drawFlowers(canvas, drawForeground(canvas));
}

export function drawBeach(canvas: Canvas): void {
  const { palette } = canvas;
  const horizonY = canvas.getRandomY(0.45, 0.65);
  const [sunX] = drawSky(canvas, horizonY);
  drawWater(canvas, horizonY, sunX, () => {
    const islands = createProfile(canvas, { baseY: horizonY - 10, amplitude: 50, roughness: 0.45 });
    drawLand(canvas, islands, 0.3);
  });
  drawSubject(canvas, 'sailboat', [sunX, horizonY + 70], 0.9);
  const ground = drawForeground(canvas);
  const groveX = sunX > canvas.width / 2 ? 0.08 : 0.62;
  for (const index of range(3)) {
    const x = canvas.getRandomX(groveX + index * 0.1, groveX + index * 0.1 + 0.08);
    const color = mixColors(canvas.getLandColor(1), palette.water, 0.2 - index * 0.1);
    drawPalm(canvas, [x, ground(x) + 10], canvas.getRandomY(0.3, 0.68), color);
  }
}

function drawTower(canvas: Canvas, x: number, baseY: number, height: number, proximity: number) {
  const width = canvas.getRandom(42, 80);
  const topY = baseY - height;
  const roofs = [
    '',
    `M${x + 8} ${topY + 1}v-18h${width - 16}v18M${x + width / 2 - 1} ${topY}v-62h2v62`,
    `M${x} ${topY + 1}l${width / 2} ${-width * 0.8}l${width / 2} ${width * 0.8}`,
    `M${x} ${topY + 1}l${width} -26v26`,
  ];
  const roof = roofs[Math.floor(canvas.getRandom(0, roofs.length))];
  const color = canvas.getLandColor(proximity + canvas.getRandom(-0.07, 0.07));
  canvas.fill(`M${x} ${baseY}V${topY}h${width}V${baseY}Z${roof}`, color);
  canvas.fill(`M${x} ${baseY}V${topY}h${width * 0.25}V${baseY}Z`, canvas.palette.sky[2], 0.16);
  const windows = range(topY + 10, baseY - 10, 14).flatMap((y) =>
    range(x + 7, x + width - 9, 11)
      .filter(() => canvas.getRandom() < 0.45)
      .map((windowX) => `M${windowX} ${y}h5v7h-5Z`)
  );
  canvas.fill(windows.join(''), LAMP_COLOR, Math.min(1, 0.15 + proximity));
}

export function drawSkyline(canvas: Canvas): void {
  const horizonY = canvas.getRandomY(0.6, 0.78);
  const [sunX] = drawSky(canvas, horizonY);
  const centerX = canvas.getRandomX(0.2, 0.8);
  drawWater(canvas, horizonY, sunX, () => {
    for (const proximity of [0.12, 0.42, 0.78]) {
      for (const x of range(-30, canvas.width, 54)) {
        const prominence = 0.35 + Math.exp(-(((x - centerX) / 230) ** 2));
        const height = horizonY * (0.58 - 0.4 * proximity) * prominence * canvas.getRandom(0.45, 1);
        drawTower(canvas, x + canvas.getRandom(-10, 10), horizonY, height, proximity);
      }
    }
    const arches = range(0, canvas.width, 90).map(
      (x) => `M${x} ${horizonY}v-34h91v34h-8q-37-46-75 0Z`
    );
    canvas.fill(arches.join(''), canvas.getLandColor(1));
  });
  const boatY = (horizonY + canvas.height) / 2 + 30;
  drawSubject(canvas, 'sailboat', [canvas.getRandomX(0.2, 0.8), boatY], 1.2);
}
