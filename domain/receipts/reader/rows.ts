import { estimateSlopes, type Box } from './skew';

export interface RecognizedLine {
  text: string;
  frame?: { left: number; top: number; width: number; height: number };
}

/** One printed row. Two spaces part the lines that it was joined from. */
export interface Row {
  text: string;
  /** The height of its print, or 0 without frames. */
  size: number;
}

type Cell = Box & { text: string };

/** Past these, a text is no receipt. Its head and foot are read, since that is where the fields stand. */
const MAX_LINES = 600;
const MAX_LINE_LENGTH = 120;
/** How many cells further down a cell's neighbour in its row can come. */
const ROW_WINDOW = 8;

const headAndFoot = <T>(items: readonly T[]): readonly T[] =>
  items.length > MAX_LINES ? [...items.slice(0, MAX_LINES / 2), ...items.slice(-MAX_LINES / 2)] : items;

function tidy(text: string): string {
  const half = MAX_LINE_LENGTH / 2;
  const kept = text.length > MAX_LINE_LENGTH ? `${text.slice(0, half)} … ${text.slice(-half)}` : text;
  return kept
    .replace(/[’‘`´]/g, "'")
    .normalize('NFKC')
    .slice(0, MAX_LINE_LENGTH + 20)
    .replace(/[−–—]/g, '-')
    .replace(/[\s\0-\x1f\u200b-\u200f\u202a-\u202e]+/g, ' ')
    .trim();
}

function toCell({ text, frame }: RecognizedLine): Cell[] {
  if (!frame || !(frame.width > 0 && frame.height > 0)) return [];
  const { left, top, width, height } = frame;
  if (!Number.isFinite(left + top + width + height)) return [];
  return [{ text: tidy(text), x: left + width / 2, y: top + height / 2, width, height }];
}

/** Turns a receipt that lies on its side. Recognisers start at its head, which tells which way. */
function turnUpright(cells: Cell[]): Cell[] {
  const long = cells.filter((cell) => cell.text.length > 4);
  if (long.filter((cell) => cell.height > cell.width).length <= long.length / 2) return cells;
  const drift = cells.reduce((sum, cell, index) => sum + cell.x * (index - (cells.length - 1) / 2), 0);
  const way = drift < 0 ? -1 : 1;
  return cells.map(({ text, x, y, width, height }) => ({
    text,
    x: -way * y,
    y: way * x,
    width: height,
    height: width,
  }));
}

function level(cells: Cell[], slope: number): Cell[] {
  return cells.map(({ text, x, y, width, height }) => ({
    text,
    x,
    y: y - slope * x,
    width,
    // An upright frame around tilted text is higher than the text.
    height: Math.max(height - Math.abs(slope) * width, height / 3),
  }));
}

const heightsApart = (a: Cell, b: Cell): number => Math.abs(a.y - b.y) / ((a.height + b.height) / 2);

const canShareRow = (a: Cell, b: Cell): boolean =>
  heightsApart(a, b) < 0.75 && Math.abs(a.x - b.x) > (a.width + b.width) / 2 - Math.min(a.width, b.width) / 2;

/** Joins the best aligned cells first, so that on curled paper a value goes to its nearest label. */
function groupIntoRows(cells: Cell[]): Cell[][] {
  cells.sort((a, b) => a.y - b.y);
  const rowOf = new Map(cells.map((cell) => [cell, [cell]]));
  const pairs = cells.flatMap((a, index) =>
    cells
      .slice(index + 1, index + 1 + ROW_WINDOW)
      .filter((b) => canShareRow(a, b))
      .map((b) => ({ a, b, apart: heightsApart(a, b) })),
  );
  for (const { a, b } of pairs.sort((p, q) => p.apart - q.apart)) {
    const row = rowOf.get(a) ?? [];
    const other = rowOf.get(b) ?? [];
    if (row === other || row.length + other.length > 2 * ROW_WINDOW) continue;
    if (!row.every((cell) => other.every((joining) => canShareRow(cell, joining)))) continue;
    row.push(...other);
    for (const cell of other) rowOf.set(cell, row);
  }
  return [...new Set(rowOf.values())].map((row) => row.sort((a, b) => a.x - b.x));
}

const inGivenOrder = (lines: readonly RecognizedLine[]): Row[] =>
  headAndFoot(lines.flatMap((line) => line.text.split('\n', MAX_LINES))).map((text) => ({ text: tidy(text), size: 0 }));

/**
 * Rebuilds the printed rows, top to bottom, once for each slope that they may have, the likeliest first. Where many
 * frames are missing, the order of the lines holds.
 */
export function* rowLayouts(recognized: readonly RecognizedLine[]): Generator<Row[]> {
  const lines = headAndFoot(recognized).filter((line) => typeof line?.text === 'string' && line.text.trim());
  const framed = lines.map(toCell);
  const loose = lines.filter((_, index) => framed[index]?.length === 0);
  if (loose.length > lines.length / 10) return yield inGivenOrder(lines);
  const cells = turnUpright(framed.flat());
  const seen = new Set<string>();
  for (const slope of estimateSlopes(cells)) {
    const rows = groupIntoRows(level(cells, slope)).map((row) => ({
      text: row.map((cell) => cell.text).join('  '),
      size: Math.max(...row.map((cell) => cell.height)),
    }));
    const key = rows.map((row) => row.text).join('\n');
    if (!seen.has(key)) yield [...rows, ...inGivenOrder(loose)];
    seen.add(key);
  }
}
