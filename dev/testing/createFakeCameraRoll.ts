import { DAY_MS } from '@domain/localDate';
import type {
  CameraRoll,
  CameraRollItem,
  CaptureDetails,
  PhotoAccess,
} from '@/services/CameraRoll';

export type FakeItem = CameraRollItem & Partial<CaptureDetails>;

/** Defaults to a photo taken yesterday. */
export function buildCameraRollItem(overrides: Partial<FakeItem> = {}): FakeItem {
  return {
    localId: 'local-1',
    kind: 'photo',
    origin: 'camera',
    capturedAt: Date.now() - DAY_MS,
    modifiedAt: Date.UTC(2026, 0, 1),
    width: 4032,
    height: 3024,
    durationSec: null,
    ...overrides,
  };
}

/** An in-memory camera roll. Tests change its `state`, then call `notifyChange`. */
export function createFakeCameraRoll(items: FakeItem[], access: PhotoAccess) {
  const state = {
    /** Newest first. */
    items,
    access,
    /** The answer to the permission prompt. */
    requestedAccess: 'granted' as PhotoAccess,
    /** What the user adds in the limited picker. */
    pickedItems: [] as FakeItem[],
    savedPaths: [] as string[],
  };
  const listeners = new Set<() => void>();

  const cameraRoll: CameraRoll = {
    getAccess: async () => state.access,
    async requestAccess() {
      state.access = state.requestedAccess;
      return state.access;
    },
    async presentLimitedPicker() {
      state.items = [...state.pickedItems, ...state.items];
    },
    listItems: async ({ offset, limit }) =>
      state.items
        .slice(offset, offset + limit)
        .map(({ location, utcOffsetMinutes, ...item }) => item),
    async readDetails(localId) {
      const item = state.items.find((candidate) => candidate.localId === localId);
      return { location: item?.location ?? null, utcOffsetMinutes: item?.utcOffsetMinutes ?? null };
    },
    getDisplayUri: (localId) => `file:///camera-roll/${localId}`,
    getPlaybackUri: async (localId) => `file:///camera-roll/${localId}`,
    saveFiles: async (paths) => void state.savedPaths.push(...paths),
    subscribe(onChange) {
      listeners.add(onChange);
      return () => void listeners.delete(onChange);
    },
  };

  function notifyChange() {
    for (const listener of listeners) listener();
  }

  return { cameraRoll, state, notifyChange };
}
