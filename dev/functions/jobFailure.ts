import { existsSync } from 'node:fs';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { identifierSchema } from '@domain/identifier';
import type { StackLayout } from '../stack/stackLayout';

// The switch is a file because the functions run in other processes than the development server.
function getMarkerPath(layout: StackLayout, userId: string): string {
  return path.join(layout.jobFailuresDirectory, identifierSchema.parse(userId));
}

export function isJobFailureEnabled(layout: StackLayout, userId: string): boolean {
  return existsSync(getMarkerPath(layout, userId));
}

export async function setJobFailure(layout: StackLayout, userId: string, isEnabled: boolean) {
  const markerPath = getMarkerPath(layout, userId);
  await mkdir(layout.jobFailuresDirectory, { recursive: true });
  await (isEnabled ? writeFile(markerPath, '') : rm(markerPath, { force: true }));
}
