import type { ObjectStore } from './ObjectStore';

export async function removeObjects(objectStore: ObjectStore, prefix: string): Promise<void> {
  const objects = await objectStore.list(prefix);
  await objectStore.remove(objects.map(({ key }) => key));
}
