import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import { expect, test } from '@playwright/test';

import { convertToSharp, PIXELS_PER_MM, rasterizePdf } from '../../dev/omr/raster';
import { ROOT_DIRECTORY } from '../../dev/scripts/paths';

function runScript(name: string, ...options: string[]): string {
  const command = ['run', '-s', name, '--', '--questions', '3', ...options];
  return execFileSync('npm', command, { cwd: ROOT_DIRECTORY, encoding: 'utf8' });
}

test('omr:read reads marks drawn at the positions that omr:sample lists', async () => {
  const getPath = (name: string) => test.info().outputPath(name);
  runScript('omr:sample', '--output-directory', getPath(''));
  const { bubbleRadiusMm, questions } = JSON.parse(readFileSync(getPath('layout.json'), 'utf8'));
  const [page] = await rasterizePdf(getPath('sheet.pdf'));
  const circles = [questions[0][3], questions[2][1]].map(
    ([x, y]) => `<circle cx="${x}" cy="${y}" r="${bubbleRadiusMm}" />`,
  );
  const svg = `<svg width="${page!.width}" height="${page!.height}">
    <g transform="scale(${PIXELS_PER_MM})">${circles.join('')}</g></svg>`;
  const file = getPath('photo.jpg');
  await convertToSharp(page!)
    .composite([{ input: Buffer.from(svg) }])
    .toFile(file);

  expect(JSON.parse(runScript('omr:read', file))).toEqual({
    file,
    rejection: null,
    answers: [3, null, 1],
    flaggedIndexes: [1],
    elapsedMs: expect.any(Number),
  });
});
