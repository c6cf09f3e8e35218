import { parseCaptureTime } from './parseCaptureTime';

const SYDNEY = { lat: -33.87, lng: 151.21 };

test.each([
  ['its own offset', '2024:07:16 14:03:53.5-03:30', SYDNEY, '2024-07-16T17:33:53.500Z', -210],
  ['a QuickTime offset', '2024-04-13T19:03:00+0200', null, '2024-04-13T17:03:00Z', 120],
  ['the zone of its location', '2024:01:10 08:00:00', SYDNEY, '2024-01-09T21:00:00Z', 660],
  ['the offset before a clock change', '2024:04:06 23:00:00', SYDNEY, '2024-04-06T12:00:00Z', 660],
  ['UTC without a location', '2024:01:10 08:00:00', null, '2024-01-10T08:00:00Z', 0],
  ['no offset when marked Z', '2024-10-17T14:55:39.000000Z', SYDNEY, '2024-10-17T14:55:39Z', null],
])('reads a timestamp with %s', (_name, timestamp, location, instant, utcOffsetMinutes) => {
  expect(parseCaptureTime(timestamp, location)).toEqual({
    capturedAt: Date.parse(instant),
    utcOffsetMinutes,
  });
});

test.each(['', '0000:00:00 00:00:00', '    :  :     :  :  '])('"%s" is no date', (timestamp) => {
  expect(parseCaptureTime(timestamp, SYDNEY).capturedAt).toBeNull();
});
