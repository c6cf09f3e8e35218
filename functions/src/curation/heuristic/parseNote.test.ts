import { parseNote } from './parseNote';

test.each([
  ['brighter', { brightness: 1 }],
  ['Too dark!', { brightness: 1 }],
  ['it’s a bit dark', { brightness: 1 }],
  ['not bright enough', { brightness: 1 }],
  ['too bright', { brightness: -1 }],
  ['moodier', { brightness: -1 }],
  ['More colour', { colorfulness: 1 }],
  ['less color', { colorfulness: -1 }],
  ['blurry', { sharpness: 1 }],
  ['too far away', { subjectArea: 1 }],
  ['wider, and less warm', { subjectArea: -1, warmth: -1 }],
  ['a warmer caption', {}],
  ['the one with the dog', {}],
])('"%s" asks for %j', (note, traitWeights) => {
  expect(parseNote(note).traitWeights).toEqual(traitWeights);
});

test.each([
  ['fewer slides', { slideCountDirection: -1 }],
  ['too many photos', { slideCountDirection: -1 }],
  ['more photos', { slideCountDirection: 1 }],
  ['more photos of the dog', { slideCountDirection: 0 }],
  ['only 4 photos', { slideCount: 4 }],
  ['shorter caption', { slideCountDirection: 0, captionEdits: ['shorten'] }],
  ['no emoji or hashtags', { captionEdits: ['remove-emoji', 'remove-hashtags'] }],
  ['no emoji and add hashtags', { captionEdits: ['remove-emoji', 'add-hashtags'] }],
  ['use a video', { kind: 'video' }],
  ['a photo instead of the video', { kind: 'photo' }],
])('"%s" is read as %j', (note, expected) => {
  expect(parseNote(note)).toMatchObject(expected);
});
