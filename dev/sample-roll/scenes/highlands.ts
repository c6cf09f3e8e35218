import { range } from 'es-toolkit';
import type { Canvas } from '../drawing/Canvas';
import { drawCypress, drawFlowers, drawGrass, drawPines, tracePine } from '../drawing/plants';
import { drawSky } from '../drawing/sky';
import { drawSubject } from '../drawing/subjects';
import {
  createProfile,
  drawLand,
  drawMassif,
  drawStipple,
  type Profile,
  traceProfile,
} from '../drawing/terrain';

/** Draws a grassy slope across the bottom of the canvas. */
export function drawForeground(canvas: Canvas): Profile {
  const baseY = canvas.getRandomY(0.87, 0.92);
  const profile = createProfile(canvas, { baseY, amplitude: 42, roughness: 0.3 });
  drawLand(canvas, profile, 1);
  drawGrass(canvas, profile, canvas.getLandColor(1));
  drawStipple(canvas, profile, 1);
  return profile;
}

function getLayerY(canvas: Canvas, horizonY: number, proximity: number): number {
  return horizonY + (canvas.height * 0.95 - horizonY) * proximity ** 1.3;
}

export function drawRidges(canvas: Canvas): void {
  const horizonY = canvas.getRandomY(0.5, 0.66);
  const [sunX] = drawSky(canvas, horizonY);
  drawMassif(canvas, horizonY + 70, horizonY * canvas.getRandom(0.6, 0.85), sunX);
  for (const proximity of [0.22, 0.4, 0.58, 0.76]) {
    const baseY = getLayerY(canvas, horizonY, proximity);
    const profile = createProfile(canvas, { baseY, amplitude: 38, roughness: 0.48 });
    drawLand(canvas, profile, proximity);
    drawStipple(canvas, profile, proximity);
    if (proximity > 0.3) drawPines(canvas, profile, proximity ** 2 * 130, proximity);
  }
  const ground = drawForeground(canvas);
  const x = canvas.getRandomX(0.25, 0.75);
  drawSubject(canvas, canvas.palette.isNight ? 'tent' : 'hiker', [x, ground(x) + 6], 1.35);
}

export function drawForest(canvas: Canvas): void {
  const horizonY = canvas.getRandomY(0.3, 0.5);
  drawSky(canvas, horizonY);
  for (const proximity of [0.04, 0.18, 0.34, 0.5, 0.68]) {
    const baseY = getLayerY(canvas, horizonY, proximity);
    const profile = createProfile(canvas, { baseY, amplitude: 45, roughness: 0.3 });
    drawLand(canvas, profile, proximity);
    drawPines(canvas, profile, 26 + proximity ** 1.5 * 240, proximity);
  }
  const ground = drawForeground(canvas);
  const cabinX = canvas.getRandomX(0.35, 0.65);
  drawSubject(canvas, 'cabin', [cabinX, ground(cabinX) + 4], 1.5);
  for (const x of [0, 0.13, 0.88, 0.98].map((start) =>
    canvas.getRandomX(start - 0.05, start + 0.05)
  )) {
    const pine = tracePine(canvas, [x, ground(x) + 40], canvas.getRandomY(0.25, 0.8));
    canvas.fill(pine, canvas.getLandColor(1));
  }
}

export function drawFields(canvas: Canvas): void {
  const horizonY = canvas.getRandomY(0.38, 0.6);
  drawSky(canvas, horizonY);
  for (const proximity of [0.03, 0.2, 0.36, 0.52, 0.68]) {
    const baseY = getLayerY(canvas, horizonY, proximity);
    const profile = createProfile(canvas, { baseY, amplitude: 42, roughness: 0.15 });
    const outline = drawLand(canvas, profile, proximity);
    const vanishingX = canvas.getRandomX();
    const furrows = range(-34, 35).map((index) => {
      const endX = vanishingX + index * (30 + 130 * proximity);
      return `M${vanishingX + index * 14} ${baseY - 60}Q${endX} ${baseY} ${endX + index * 30} ${baseY + 320}`;
    });
    canvas.clip(outline, () => {
      const color = canvas.getLandColor(proximity + 0.25);
      canvas.stroke(furrows.join(''), color, 1 + 9 * proximity, 0.5);
    });
    canvas.stroke(traceProfile(canvas, profile), canvas.palette.sky[2], 2, 0.6);

    const rowX = canvas.getRandomX(0.15, 0.7);
    for (const index of range(5)) {
      const x = rowX + index * (12 + 55 * proximity);
      const height = (25 + 170 * proximity) * canvas.getRandom(0.7, 1.1);
      drawCypress(canvas, [x, profile(x)], height, canvas.getLandColor(proximity + 0.35));
    }
    if (proximity === 0.36) drawSubject(canvas, 'cabin', [rowX - 60, profile(rowX - 60) + 4], 0.7);
  }
  drawFlowers(canvas, drawForeground(canvas));
  for (const scale of [0.5, canvas.getRandom(1.2, 2)]) {
    const y = horizonY * canvas.getRandom(0.6, 0.9);
    drawSubject(canvas, 'balloon', [canvas.getRandomX(0.15, 0.85), y], scale);
  }
}
