export interface RecognizedLine {
  text: string;
  frame?: { left: number; top: number; width: number; height: number };
}

/** Joins the lines that stand at one height. */
export function buildRows(lines: readonly RecognizedLine[]): string[] {
  const rows: RecognizedLine[][] = [];
  for (const line of lines.slice(0, 500)) {
    const { frame } = line;
    const row = rows.find(
      ([first]) => frame && first?.frame && Math.abs(first.frame.top - frame.top) < frame.height / 2,
    );
    if (row) row.push(line);
    else rows.push([line]);
  }
  return rows.map((row) => row.map((line) => line.text.slice(0, 200)).join(' '));
}
