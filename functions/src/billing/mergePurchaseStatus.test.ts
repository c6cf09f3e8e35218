import fc from 'fast-check';
import { mergePurchaseStatus } from './mergePurchaseStatus';

// Small ranges make equal periods and report times common.
const statusArbitrary = fc.record({
  periodStartedAt: fc.nat(2),
  reportedAt: fc.nat(3),
  expiresAt: fc.nat(5),
  isRevoked: fc.boolean(),
});

test('the result does not depend on the order or repetition of reports', () => {
  const deliveries = fc.array(statusArbitrary, { minLength: 1, maxLength: 6 }).chain((reports) => {
    const repeated = [...reports, ...reports];
    return fc.tuple(
      fc.constant(reports),
      fc.shuffledSubarray(repeated, { minLength: repeated.length })
    );
  });
  fc.assert(
    fc.property(deliveries, ([reports, shuffled]) => {
      expect(shuffled.reduce(mergePurchaseStatus)).toEqual(reports.reduce(mergePurchaseStatus));
    }),
    { seed: 6 }
  );
});

test('a later receipt does not shorten a grace period', () => {
  const grace = { periodStartedAt: 0, reportedAt: 30, expiresAt: 46, isRevoked: false };
  expect(mergePurchaseStatus(grace, { ...grace, reportedAt: 31, expiresAt: 30 }).expiresAt).toBe(
    46
  );
});

test('the refund of an earlier period leaves the current one', () => {
  const current = { periodStartedAt: 30, reportedAt: 30, expiresAt: 60, isRevoked: false };
  const refund = { periodStartedAt: 0, reportedAt: 40, expiresAt: 30, isRevoked: true };
  expect(mergePurchaseStatus(current, refund)).toEqual(current);
});
