import { parseArgs } from 'node:util';

import { reportFailure } from '../omr/commandLine';
import { evaluateReader } from '../omr/evaluation';

async function printEvaluation(): Promise<void> {
  const { values } = parseArgs({
    options: {
      'first-seed': { type: 'string', default: '0' },
      count: { type: 'string', default: '300' },
      harsh: { type: 'boolean', default: false },
    },
  });
  const { seeds, singleMarkCount, flaggedSingleMarkCount } = await evaluateReader(
    Number(values['first-seed']),
    Number(values.count),
    values.harsh ? 'harsh' : 'typical',
  );
  console.log(`exact: ${seeds.exact.length}`);
  for (const outcome of ['flagged', 'rejected', 'wrong'] as const) {
    console.log(`${outcome}: ${seeds[outcome].length} (seeds: ${seeds[outcome].join(' ')})`);
  }
  console.log(`single marks flagged: ${flaggedSingleMarkCount} of ${singleMarkCount}`);
}

printEvaluation().catch(reportFailure);
