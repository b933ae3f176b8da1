import { parseArgs } from 'node:util';
import { simulate } from './simulate';

const { values } = parseArgs({
  options: {
    from: { type: 'string', default: '1' },
    seeds: { type: 'string', default: '100' },
    story: { type: 'boolean', default: false },
  },
});

async function main(first: number, seeds: number) {
  const totals: Record<string, number> = {};
  let failed = 0;
  for (let seed = first; seed < first + seeds; seed += 1) {
    const { failure, story, counts } = await simulate(seed);
    for (const [event, count] of Object.entries(counts)) totals[event] = (totals[event] ?? 0) + count;
    if (values.story) console.log(story.join('\n'), failure ?? '');
    if (failure) console.log(`Seed ${seed}: ${failure.message.replaceAll('\n', ' ').slice(0, 600)}`);
    failed += Number(!!failure);
  }
  console.log(totals, `\n${seeds - failed} passed, ${failed} failed`);
  process.exitCode = failed > 0 ? 1 : 0;
}

void main(Number(values.from), Number(values.seeds));
