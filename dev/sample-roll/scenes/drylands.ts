import { range } from 'es-toolkit';
import { type Canvas, formatPolyline, type Vertex } from '../drawing/Canvas';
import { mixColors } from '../drawing/palettes';
import { drawCactus } from '../drawing/plants';
import { drawSky } from '../drawing/sky';
import { drawSubject } from '../drawing/subjects';
import { createProfile, drawLand, drawStipple, drawWater, traceProfile } from '../drawing/terrain';
import { drawForeground } from './highlands';

interface Rock {
  base: Vertex;
  /** Half the width of the flat top. */
  radius: number;
  height: number;
  proximity: number;
}

/** Draws a mesa or cliff: a flat top, a fissured wall and a scree slope. */
export function drawRock(canvas: Canvas, { base: [x, y], radius, height, proximity }: Rock): void {
  const traceWall = (side: number) =>
    range(15).map((step): Vertex => {
      const descent = step / 14;
      const reach =
        radius + height * (0.42 * descent ** 3 + 0.08 * descent + canvas.getRandom(0, 0.03));
      return [x + side * reach, y - height * (1 - descent)];
    });
  const outline = formatPolyline([...traceWall(-1).reverse(), ...traceWall(1)]);
  const color = canvas.getLandColor(proximity);
  const { sky } = canvas.palette;
  const strata = range(22).map(
    () =>
      `M0 ${y - height * canvas.getRandom()}l${canvas.width} 9v${canvas.getRandom(1, height / 40)}l${-canvas.width} -9Z`
  );
  const fissures = range(Math.ceil(radius / 4)).map(() => {
    const length = height * canvas.getRandom(0.15, 0.6);
    const start = `M${x + radius * canvas.getRandom(-1.1, 1.1)} ${y - height * canvas.getRandom(0.6, 1.05)}`;
    return `${start}l${canvas.getRandom(3, height / 14)} ${length * 0.2}l-2 ${length * 0.8}Z`;
  });

  canvas.fill(
    outline,
    canvas.defineGradient(y - height, y, [color, mixColors(color, sky[2], 0.22)])
  );
  canvas.clip(outline, () => {
    canvas.fill(strata.join(''), sky[2], 0.17);
    canvas.fill(fissures.join(''), canvas.getLandColor(proximity + 0.3), 0.5);
  });
}

export function drawDesert(canvas: Canvas): void {
  const horizonY = canvas.getRandomY(0.52, 0.68);
  drawSky(canvas, horizonY);
  for (const [index, proximity] of [0.08, 0.3, 0.52].entries()) {
    const baseY = horizonY + 260 * proximity ** 1.5;
    for (const column of range(3 - index)) {
      drawRock(canvas, {
        base: [
          canvas.getRandomX((column + 0.15) / (3 - index), (column + 0.85) / (3 - index)),
          baseY + 12,
        ],
        radius: canvas.getRandom(25, 110),
        height: (70 + 480 * proximity) * canvas.getRandom(0.8, 1.2),
        proximity: proximity + 0.08,
      });
    }
    const plain = createProfile(canvas, { baseY, amplitude: 7, roughness: 0.4 });
    drawLand(canvas, plain, proximity);
    drawStipple(canvas, plain, proximity);
    for (const x of range(5).map(() => canvas.getRandomX())) {
      const origin: Vertex = [x, plain(x) + canvas.getRandom(10, 50)];
      drawCactus(canvas, origin, 15 + 110 * proximity, canvas.getLandColor(proximity + 0.3));
    }
  }
  const ground = drawForeground(canvas);
  for (const x of [canvas.getRandomX(0.1, 0.3), canvas.getRandomX(0.7, 0.9)]) {
    drawCactus(canvas, [x, ground(x) + 10], canvas.getRandom(170, 430), canvas.getLandColor(1));
  }
}

export function drawCanyon(canvas: Canvas): void {
  const horizonY = canvas.getRandomY(0.48, 0.6);
  const [sunX] = drawSky(canvas, horizonY);
  drawWater(canvas, horizonY, sunX);
  const riverX = canvas.getRandomX(0.35, 0.65);
  for (const [index, proximity] of [0.06, 0.24, 0.44, 0.66, 0.92].entries()) {
    const baseY = horizonY + 6 + (canvas.height * 1.12 - horizonY) * proximity ** 1.6;
    const bendX = riverX + (index % 2 === 0 ? -45 : 45);
    for (const side of [-1, 1]) {
      const height = (110 + 620 * proximity) * canvas.getRandom(0.75, 1.1);
      const radius = 400;
      const x = bendX + side * (radius + height * 0.5 + 170 * proximity - 12);
      drawRock(canvas, { base: [x, baseY], radius, height, proximity });
    }
  }
  drawSubject(canvas, 'canoe', [riverX, canvas.height * 0.88], 1.1);
  const balloonX = sunX + (sunX < canvas.width / 2 ? 280 : -280);
  drawSubject(canvas, 'balloon', [balloonX, horizonY * 0.62], 1);
}

export function drawDunes(canvas: Canvas): void {
  const horizonY = canvas.getRandomY(0.36, 0.56);
  const [sunX] = drawSky(canvas, horizonY);
  const shadeSide = sunX < canvas.width / 2 ? 1 : -1;
  for (const [index, proximity] of [0.05, 0.18, 0.3, 0.44, 0.6].entries()) {
    const crestX = canvas.getRandomX(0.1, 0.4) + (index % 2) * canvas.width * 0.5;
    const crestY = horizonY - 30 + (canvas.height - horizonY) * proximity * 1.15;
    const rise = 90 + 330 * proximity;
    const profile = (x: number) =>
      crestY + rise * (1 - Math.exp(-Math.hypot(x - crestX, 14) / 430));
    const outline = drawLand(canvas, profile, proximity);
    canvas.clip(outline, () => {
      for (const row of range(1, 20)) {
        const ripple = (x: number) =>
          profile(x) + row ** 1.3 * 7 + 3 * Math.sin(x / 26 + row * 0.9);
        canvas.stroke(
          traceProfile(canvas, ripple),
          canvas.palette.sky[2],
          0.6 + 2 * proximity,
          0.3
        );
      }
      const sway = shadeSide * rise;
      const spine = `M${crestX} ${crestY}c${sway * 0.5} ${rise * 0.5} ${-sway * 0.9} ${rise * 0.6} ${sway * 0.4} ${rise * 1.7}`;
      const edgeX = shadeSide > 0 ? canvas.width : 0;
      canvas.fill(`${spine}H${edgeX}V${crestY}Z`, canvas.getLandColor(proximity + 0.38), 0.8);
    });
    if (index !== 3) continue;
    for (const x of [-95, 0, 95].map((offset) => crestX - 150 + offset)) {
      drawSubject(canvas, 'camel', [x, profile(x) + 3], 0.9);
    }
  }
}
