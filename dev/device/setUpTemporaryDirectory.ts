import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Gives each Jest test an empty directory. The result joins path segments to it. */
export function setUpTemporaryDirectory(): (...segments: string[]) => string {
  let directory = '';
  beforeEach(() => {
    directory = mkdtempSync(path.join(tmpdir(), 'dayroll-'));
  });
  afterEach(() => rmSync(directory, { recursive: true, force: true }));
  return (...segments) => path.join(directory, ...segments);
}
