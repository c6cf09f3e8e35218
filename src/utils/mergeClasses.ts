import { type ClassValue, clsx } from 'clsx';
import { extendTailwindMerge } from 'tailwind-merge';

const merge = extendTailwindMerge({ extend: { theme: { borderRadius: ['card', 'tile'] } } });

/** Joins class names; of two that set the same property, the later one wins. */
export function mergeClasses(...values: ClassValue[]): string {
  return merge(clsx(values));
}
