import { listResizeSteps } from './geometry';

test('no resize step more than halves the image', () => {
  const steps = listResizeSteps({ width: 8000, height: 6000 }, { width: 1568, height: 1176 });
  expect(steps.map(({ width }) => width)).toEqual([4000, 2000, 1568]);
});
