import { expect, test } from '@playwright/test';

import { evaluateReader } from '../../dev/omr/evaluation';

test('300 typical photos: 99% are exact and none is wrong without a flag', async () => {
  const summary = await evaluateReader(0, 300, 'typical');

  expect(summary.seeds.wrong).toEqual([]);
  expect(summary.seeds.exact.length).toBeGreaterThanOrEqual(297);
  // A blurred erasure cannot be told from a tick, so its row is uncertain and not a clear mark.
  const clearMarkCount = summary.singleMarkCount - summary.correctedMarkCount;
  const flaggedClearMarkCount = summary.flaggedSingleMarkCount - summary.flaggedCorrectedMarkCount;
  expect(flaggedClearMarkCount / clearMarkCount).toBeLessThan(0.01);
  expect(summary.flaggedCorrectedMarkCount / summary.correctedMarkCount).toBeLessThan(0.15);
});

test('60 harsh photos: none is wrong without a flag or a rejection', async () => {
  const { seeds } = await evaluateReader(1000, 60, 'harsh');

  expect(seeds.wrong).toEqual([]);
  expect(seeds.rejected.length).toBeLessThan(40);
});
