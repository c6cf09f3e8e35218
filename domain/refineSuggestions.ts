/** Notes offered as chips in Refine. Both curators can interpret each of them. */
export const REFINE_SUGGESTIONS = [
  'Brighter',
  'Warmer',
  'More colour',
  'Sharper',
  'Closer',
  'Wider',
  'Fewer slides',
  'More slides',
  'Shorter caption',
  'New caption',
];
