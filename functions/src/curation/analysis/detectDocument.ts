import { getQuantile, type Plane } from './plane';

export function detectDocument(luminance: Plane): boolean {
  return (
    getQuantile(
      luminance.values.filter((_, index) => index % 97 === 0),
      0.3
    ) > 220
  );
}
