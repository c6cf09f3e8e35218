import type { Trait } from '../learning/traits';

interface TraitText {
  trait: Trait;
  /** 1 describes high values, and -1 low values. */
  sign: 1 | -1;
  /** Said of the moment's most extreme shot. */
  extreme: string;
  /** Said of any other shot with the trait. */
  notable: string;
}

export const TRAIT_TEXTS: TraitText[] = [
  {
    trait: 'colorfulness',
    sign: 1,
    extreme: 'The most colourful of the lot',
    notable: 'Rich colour that stands out in a feed',
  },
  {
    trait: 'colorfulness',
    sign: -1,
    extreme: 'The softest palette you caught here',
    notable: 'Muted colours that are easy on the eye',
  },
  {
    trait: 'warmth',
    sign: 1,
    extreme: 'No other shot here has tones this warm',
    notable: 'Warm tones that glow on a small screen',
  },
  {
    trait: 'warmth',
    sign: -1,
    extreme: 'The coolest tones of the bunch',
    notable: 'Cool tones give it a fresh, clean look',
  },
  {
    trait: 'contrast',
    sign: 1,
    extreme: 'Light and shade at their boldest',
    notable: 'Strong contrast that reads at a glance',
  },
  {
    trait: 'detail',
    sign: 1,
    extreme: 'More to look at than in any other shot here',
    notable: 'Packed with detail, worth a closer look',
  },
  {
    trait: 'detail',
    sign: -1,
    extreme: 'Your calmest frame, with room to breathe',
    notable: 'A simple, uncluttered frame',
  },
  {
    trait: 'brightness',
    sign: 1,
    extreme: 'The brightest shot you took here',
    notable: 'Bright and full of light',
  },
  {
    trait: 'brightness',
    sign: -1,
    extreme: 'Darker and moodier than the rest',
    notable: 'Deep shadows give it some mood',
  },
  {
    trait: 'sharpness',
    sign: 1,
    extreme: 'The crispest focus of them all',
    notable: 'Crisp, with the fine detail intact',
  },
];
