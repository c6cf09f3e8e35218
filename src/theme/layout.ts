export const GUTTER = 16;
