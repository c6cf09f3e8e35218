import sharp from 'sharp';
import { Canvas } from './drawing/Canvas';
import { PALETTES } from './drawing/palettes';

const RECEIPT_LINES = [
  '    TASCA DO MIRADOURO',
  '      Table 7   13:42',
  '--------------------------',
  '2 Grilled sardines   19.00',
  '1 Tomato salad        5.50',
  '1 Bread and olives    3.00',
  '2 Lemonade            6.40',
  '2 Custard tart        3.60',
  '2 Espresso            2.20',
  '--------------------------',
  'Subtotal             35.13',
  'VAT 13%               4.57',
  'TOTAL EUR            39.70',
  '',
  'Paid by card',
  '        Thank you',
];
const CHECKLIST_LINES = ['Passport', 'Charger', 'Sun cream', 'Walking boots', 'Train tickets'];

function drawLines(canvas: Canvas, lines: string[], font: string, lineHeight: number): void {
  for (const [index, line] of lines.entries()) {
    const style = { y: index * lineHeight, style: `font: ${font}`, 'xml:space': 'preserve' };
    canvas.add('text', { ...style, fill: '#26262b' }, () => canvas.addText(line));
  }
}

/** Returns a JPEG of a restaurant receipt on a table. */
export function drawReceipt(): Promise<Buffer> {
  const canvas = new Canvas({ width: 900, height: 1200 }, PALETTES.noon, 0);
  const { width, height } = canvas;
  canvas.add('rect', {
    width,
    height,
    fill: canvas.defineGradient(0, height, ['#8b7560', '#66523f']),
  });
  canvas.add('g', { transform: 'rotate(-2 430 580)' }, () => {
    canvas.fill('M112 62h660v1050h-660Z', '#000000', 0.25);
    canvas.fill('M100 50h660v1050h-660Z', '#f6f4ee');
    canvas.transform([148, 150], 1, () => drawLines(canvas, RECEIPT_LINES, '36px monospace', 58));
  });
  return sharp(canvas.toSvg()).jpeg({ quality: 90 }).toBuffer();
}

/** Returns a PNG of a notes app, in the size of a phone screen. */
export function drawScreenshot(): Promise<Buffer> {
  const canvas = new Canvas({ width: 750, height: 1624 }, PALETTES.noon, 0);
  canvas.add('rect', { width: canvas.width, height: canvas.height, fill: '#ffffff' });
  canvas.transform([50, 200], 1, () =>
    drawLines(canvas, ['Packing list'], 'bold 56px sans-serif', 0)
  );
  canvas.transform([105, 310], 1, () => {
    drawLines(canvas, CHECKLIST_LINES, '36px sans-serif', 80);
    for (const index of CHECKLIST_LINES.keys())
      canvas.fillCircle([-36, index * 80 - 12], 16, '#ffb340');
  });
  return sharp(canvas.toSvg()).png().toBuffer();
}
