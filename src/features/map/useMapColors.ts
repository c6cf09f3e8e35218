import { useIsDark } from '@/theme/useColors';

const dark = {
  sea: '#0d141c',
  land: '#24282b',
  coast: '#4a5157',
  river: '#263f57',
  countryBorder: '#62686e',
  regionBorder: '#4b5055',
  label: '#9ba0a5',
};

const light: typeof dark = {
  sea: '#cfdfea',
  land: '#f6f4ef',
  coast: '#a3b6c3',
  river: '#b9d1e2',
  countryBorder: '#a39d93',
  regionBorder: '#c2bcb1',
  label: '#5c5c5c',
};

export function useMapColors() {
  return useIsDark() ? dark : light;
}
