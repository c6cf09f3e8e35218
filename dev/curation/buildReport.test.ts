import { copyFile, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { writePhoto } from '@dev/sample-roll/writePhoto';
import { drawCircles, renderSvg } from '@dev/testing/drawTestImage';
import { MINUTE_MS } from '@domain/localDate';
import { buildReport } from './buildReport';
import { type MeasuredDirectory, measureDirectory } from './measureDirectory';
import { planDays } from './planDays';

const PORTO = { lat: 41.1456, lng: -8.6109 };

let directory: string;
let measured: MeasuredDirectory;
let report: ReturnType<typeof buildReport>;

beforeAll(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'dayroll-report-'));
  for (const [index, name] of ['a.jpg', 'b.jpg', 'c.jpg', 'Screenshot 1.jpg'].entries()) {
    await writePhoto(path.join(directory, name), await renderSvg(drawCircles(index)), {
      takenAt: Date.UTC(2026, 5, 27, 10) + index * MINUTE_MS,
      utcOffsetMinutes: 60,
      location: PORTO,
    });
  }
  await copyFile(path.join(directory, 'c.jpg'), path.join(directory, 'd.jpg'));
  await writeFile(path.join(directory, 'damaged.jpg'), 'not an image');
  await writeFile(path.join(directory, 'notes.txt'), 'not media');
  measured = await measureDirectory(directory);
  report = buildReport(measured.assets, await planDays(measured));
});

afterAll(() => rm(directory, { recursive: true }));

test('lists the photos with their duplicates, and omits screenshots and other files', () => {
  expect(report.assets.map(({ file, duplicateOf }) => [file, duplicateOf])).toEqual([
    ['a.jpg', null],
    ['b.jpg', null],
    ['c.jpg', null],
    ['d.jpg', 'c.jpg'],
  ]);
});

test('gives the distinct photos as one carousel with its date and place', () => {
  expect(report.posts).toMatchObject([
    { type: 'carousel', date: '2026-06-27', placeLabel: 'Porto' },
  ]);
  expect(report.posts[0]?.slides.map(({ file }) => file).sort()).toEqual([
    'a.jpg',
    'b.jpg',
    'c.jpg',
  ]);
});

test('names an unreadable file', () => {
  expect(measured.unreadableFiles.map(({ file }) => file)).toEqual(['damaged.jpg']);
});

test('rejects a missing directory by name', async () => {
  await expect(measureDirectory(path.join(directory, 'missing'))).rejects.toThrow(
    /missing" is not a directory/
  );
});
