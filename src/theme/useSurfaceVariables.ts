import { vars } from 'nativewind';
import { useColors } from './useColors';

/** Returns the style of a card or sheet, on which `bg-control` needs the next shade to be visible. */
export function useSurfaceVariables() {
  return vars({ '--control': useColors().raised });
}
