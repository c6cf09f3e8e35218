import { drawReceipt } from '@dev/sample-roll/drawDocuments';
import { drawCircles, fillBackground, renderSvg } from '@dev/testing/drawTestImage';
import { range } from 'es-toolkit';
import sharp from 'sharp';
import { decodeImage } from './decodeImage';
import { detectDocument } from './detectDocument';

async function isDocument(image: Buffer | Promise<Buffer>): Promise<boolean> {
  return detectDocument(await decodeImage(await image));
}

test('detects a receipt on a table', async () => {
  expect(await isDocument(drawReceipt())).toBe(true);
});

test('detects a receipt that is stored sideways, in dim warm light', async () => {
  const image = sharp(await drawReceipt())
    .rotate(90)
    .linear([0.75, 0.7, 0.62], [0, 0, 0]);
  expect(await isDocument(image.toBuffer())).toBe(true);
});

test('a white building with rows of windows is no document', async () => {
  const windows = range(20, 500, 16).flatMap((x) =>
    range(20, 370, 22).map((y) => `<rect x="${x}" y="${y}" width="8" height="12" fill="#234"/>`)
  );
  expect(await isDocument(renderSvg(fillBackground('#eee') + windows.join('')))).toBe(false);
});

test('snow with thin trunks is no document', async () => {
  const trunks = range(10, 500, 7).map((x) => `<path d="M${x} 40 l${x % 9} 300" stroke="#333"/>`);
  expect(await isDocument(renderSvg(fillBackground('#f4f6fa') + trunks.join('')))).toBe(false);
});

test('colorful food on a white plate is no document', async () => {
  const food = `<svg x="150" y="100" width="200" height="180">${drawCircles(3)}</svg>`;
  expect(await isDocument(renderSvg(fillBackground('#f8f8f4') + food))).toBe(false);
});
