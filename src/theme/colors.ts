const dark = {
  background: '#111111',
  surface: '#1e1e1e',
  raised: '#333333',
  primary: '#ffffff',
  secondary: '#b0b0b0',
  tertiary: '#8e8e8e',
  accent: '#ffb340',
  accentText: '#ffb340',
  onAccent: '#111111',
  danger: '#ff6b61',
};

export type Colors = typeof dark;

const light: Colors = {
  background: '#ffffff',
  surface: '#f4f3f1',
  raised: '#e4e2df',
  primary: '#111111',
  secondary: '#555555',
  tertiary: '#6e6e6e',
  accent: '#ffb340',
  accentText: '#9a5700',
  onAccent: '#111111',
  danger: '#c4281c',
};

export const colorsByScheme = { dark, light };
