import { expect, test } from '@playwright/test';

import { evaluateReader } from '../../dev/omr/evaluation';

// 300 photos, in halves so that two workers share them.
for (const firstSeed of [0, 150]) {
  test(`150 typical photos from seed ${firstSeed}: 99% exact, none wrong unflagged`, async () => {
    const summary = await evaluateReader(firstSeed, 150, 'typical');

    expect(summary.seeds.wrong).toEqual([]);
    expect(summary.seeds.exact.length / 150).toBeGreaterThanOrEqual(0.99);
    expect(summary.flaggedSingleMarkCount / summary.singleMarkCount).toBeLessThan(0.01);
  });
}

test('60 harsh photos: none is wrong without a flag or a rejection', async () => {
  const { seeds } = await evaluateReader(1000, 60, 'harsh');

  expect(seeds.wrong).toEqual([]);
  expect(seeds.rejected.length).toBeLessThan(40);
});
