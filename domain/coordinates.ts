import { distance } from 'geokdbush';
import { z } from 'zod';

export const coordinatesSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});
export type Coordinates = z.infer<typeof coordinatesSchema>;

/** Returns null for missing, NaN or out-of-range values, and for 0,0 (a camera without a fix). */
export function parseCoordinates(lat: unknown, lng: unknown): Coordinates | null {
  const { data } = coordinatesSchema.safeParse({ lat, lng });
  return data && (data.lat !== 0 || data.lng !== 0) ? data : null;
}

export function getDistanceKm(from: Coordinates, to: Coordinates): number {
  return distance(from.lng, from.lat, to.lng, to.lat);
}
