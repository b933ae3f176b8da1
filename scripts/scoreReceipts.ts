import { Command, Option } from 'commander';
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { suggestReceiptFields, toInstant } from '../domain';

const label = z.string().nullish();
const frameSchema = z.object({ left: z.number(), top: z.number(), width: z.number(), height: z.number() });
const sampleSchema = z.object({
  id: z.string(),
  source: z.string(),
  locale: z.string(),
  lines: z.array(z.object({ text: z.string(), frame: frameSchema.nullish().transform((frame) => frame ?? undefined) })),
  expected: z.object({ amount: label, date: label, currency: label, merchant: label }),
});
type Sample = z.output<typeof sampleSchema>;

interface Options {
  part: 'all' | 'tuning' | 'held-out';
  source?: string[];
  today: string;
  locale?: string;
  frames: boolean;
  misses?: boolean;
}

const FIELDS = ['amount', 'date', 'currency', 'title'] as const;
type Field = (typeof FIELDS)[number];
type Verdict = 'right' | 'wrong' | 'empty' | 'unlabelled';

const lettersOf = (name: string): string =>
  name
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z]/g, '');

/** A third of the merchants. A name counts by its first four telling letters, so that a chain stays on one side. */
function isHeldOut({ id, expected }: Sample): boolean {
  const name = lettersOf(expected.merchant ?? '').replace(/^(the|hotel|cafe|r[ei]st[ao]u?ran(te?)?)+/, '');
  return (
    createHash('sha256')
      .update(name.slice(0, 4) || id)
      .digest()
      .readUInt32BE() %
      3 ===
    0
  );
}

/** Names are labelled in many ways, so they match when they share a run of six letters, or all of the shorter one. */
function namesMatch(a: string, b: string): boolean {
  const [shorter = '', longer = ''] = [lettersOf(a), lettersOf(b)].sort((x, y) => x.length - y.length);
  const run = Math.min(6, shorter.length);
  return run > 1 && [...shorter.slice(run - 1)].some((_, start) => longer.includes(shorter.slice(start, start + run)));
}

function judge(field: Field, found: string | null, expected: string | null | undefined): Verdict {
  if (!expected) return 'unlabelled';
  if (found === null) return 'empty';
  if (field === 'title') return namesMatch(found, expected) ? 'right' : 'wrong';
  return (field === 'amount' ? Number(found) === Number(expected) : found === expected) ? 'right' : 'wrong';
}

function score(sample: Sample, options: Options): { source: string; verdicts: Verdict[] } {
  const lines = options.frames ? sample.lines : sample.lines.map(({ text }) => ({ text }));
  const found = suggestReceiptFields(lines, { locale: options.locale ?? sample.locale, today: options.today });
  const verdicts = FIELDS.map((field) => {
    const expected = sample.expected[field === 'title' ? 'merchant' : field];
    const verdict = judge(field, found[field], expected);
    if (options.misses && (verdict === 'wrong' || verdict === 'empty')) {
      console.log(`${sample.id} ${field}: ${found[field]}, expected ${expected}`);
    }
    return verdict;
  });
  return { source: sample.source, verdicts };
}

function summarise(verdicts: (Verdict | undefined)[]): string {
  const count = (kind: Verdict): number => verdicts.filter((verdict) => verdict === kind).length;
  const labelled = verdicts.length - count('unlabelled');
  if (labelled === 0) return '-';
  return `${((100 * count('right')) / labelled).toFixed(1)}% (${count('right')}/${count('wrong')}/${count('empty')})`;
}

function readSamples(file: string): Sample[] {
  return readFileSync(file, 'utf8')
    .split('\n')
    .flatMap((line, index) => {
      try {
        return line.trim() ? [sampleSchema.parse(JSON.parse(line))] : [];
      } catch (error) {
        throw new Error(`${file}, line ${index + 1}: ${error instanceof z.ZodError ? z.prettifyError(error) : error}`);
      }
    });
}

function report(file: string, options: Options): void {
  const results = readSamples(file)
    .filter((sample) => options.part === 'all' || isHeldOut(sample) === (options.part === 'held-out'))
    .filter((sample) => options.source?.includes(sample.source) ?? true)
    .map((sample) => score(sample, options));
  const print = (name: string, cells: readonly string[]): void =>
    console.log(
      [name, ...cells]
        .map((cell) => cell.padEnd(20))
        .join('')
        .trimEnd(),
    );

  console.log('Share right (right/wrong/empty)');
  print('source', FIELDS);
  for (const source of [...new Set(results.map((result) => result.source)), undefined]) {
    const group = results.filter((result) => source === undefined || result.source === source);
    print(
      source ?? 'together',
      FIELDS.map((_, index) => summarise(group.map(({ verdicts }) => verdicts[index]))),
    );
  }
}

const program = new Command('score:receipts')
  .description('Scores the receipt reader on labelled receipts, by source.')
  .argument('<file>', 'one receipt a line, as docs/receipt-reader.md describes')
  .addOption(new Option('--part <part>', 'which merchants').choices(['all', 'tuning', 'held-out']).default('all'))
  .option('--source <names...>', 'only these sources')
  .option('--today <date>', 'the day of the scan', toInstant(Date.now()).slice(0, 10))
  .option('--locale <locale>', "the phone's locale, in place of each receipt's own")
  .option('--no-frames', 'give the reader the text alone')
  .option('--misses', 'list each wrong or empty field')
  .action(report);

try {
  program.parse();
} catch (error) {
  program.error(error instanceof Error ? error.message : String(error));
}
