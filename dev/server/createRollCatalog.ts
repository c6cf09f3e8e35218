import { existsSync } from 'node:fs';
import { mkdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { identifierSchema } from '@domain/identifier';
import { memoize } from 'es-toolkit';
import {
  createDirectoryCameraRoll,
  type DirectoryCameraRoll,
} from '../device/createDirectoryCameraRoll';
import { writeDrawnRoll } from '../sample-roll/writeDrawnRoll';
import { PROJECT_DIRECTORY, type StackLayout } from '../stack/stackLayout';

const SAMPLE_ROLL_DIRECTORY = path.join(PROJECT_DIRECTORY, '../shared/sample-roll');

/** Resolves a roll's name to its assets. */
export type LoadRoll = (name: string) => Promise<DirectoryCameraRoll>;

/** Returns the directory of the default roll, or null if it is the drawn one. */
export function findDefaultRollDirectory(env: NodeJS.ProcessEnv): string | null {
  if (!env.CAMERA_ROLL_DIRECTORY) {
    return existsSync(SAMPLE_ROLL_DIRECTORY) ? SAMPLE_ROLL_DIRECTORY : null;
  }
  if (!existsSync(env.CAMERA_ROLL_DIRECTORY)) {
    throw new Error(`CAMERA_ROLL_DIRECTORY "${env.CAMERA_ROLL_DIRECTORY}" does not exist.`);
  }
  return path.resolve(env.CAMERA_ROLL_DIRECTORY);
}

async function ensureDrawnRoll(directory: string): Promise<string> {
  if (existsSync(directory)) return directory;
  // An interrupted run must not leave a partial roll under the final name.
  const partialDirectory = `${directory}.partial`;
  await rm(partialDirectory, { recursive: true, force: true });
  await mkdir(partialDirectory, { recursive: true });
  await writeDrawnRoll(partialDirectory);
  await rename(partialDirectory, directory);
  return directory;
}

/** A name that is not built in is a directory under `rollsDirectory`, read with its own dates. */
export function createRollCatalog(layout: StackLayout, defaultDirectory: string | null): LoadRoll {
  const openShifted = (directory: string) =>
    createDirectoryCameraRoll({ directory, shiftDates: true });

  const loadRoll: LoadRoll = memoize(async (name: string): Promise<DirectoryCameraRoll> => {
    const directory = path.join(layout.rollsDirectory, identifierSchema.parse(name));
    switch (name) {
      case 'default':
        return defaultDirectory ? openShifted(defaultDirectory) : loadRoll('drawn');
      case 'drawn':
        return openShifted(await ensureDrawnRoll(directory));
      case 'screenshots': {
        const roll = await loadRoll('default');
        return {
          ...roll,
          listItems: async (page) =>
            (await roll.listItems(page)).map((item) => ({ ...item, origin: 'screenshot' })),
        };
      }
      case 'no-location': {
        const roll = await loadRoll('default');
        return {
          ...roll,
          readDetails: async (localId) => ({
            ...(await roll.readDetails(localId)),
            location: null,
          }),
        };
      }
      default:
        await mkdir(directory, { recursive: true });
        return createDirectoryCameraRoll({ directory });
    }
  });
  return loadRoll;
}
