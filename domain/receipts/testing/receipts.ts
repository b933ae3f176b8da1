import { suggestReceiptFields } from '..';

export const TODAY = '2027-04-20';

/** Lines without frames, from text in which `|` or a line break ends a row. */
export const linesOf = (text) => text.split(/\s*[|\n]\s*/).map((line) => ({ text: line }));

export const read = (text, locale = 'en-US', today = TODAY) => suggestReceiptFields(linesOf(text), { locale, today });

const LETTER = { width: 14, height: 24 };
const PAPER_WIDTH = 560;
const ROW_PITCH = 34;

/**
 * Rows of a label and a value as a recogniser reports a photo of them: all labels first, then all values, each in
 * the upright frame around its tilted print.
 */
export function photograph(rows, degrees = 0) {
  const [cos, sin] = [Math.cos((degrees * Math.PI) / 180), Math.sin((degrees * Math.PI) / 180)];
  const place = (text, row, isRight) => {
    const length = text.length * LETTER.width;
    const [x, y] = [isRight ? PAPER_WIDTH - length / 2 : length / 2, row * ROW_PITCH];
    const width = Math.abs(length * cos) + Math.abs(LETTER.height * sin);
    const height = Math.abs(length * sin) + Math.abs(LETTER.height * cos);
    return {
      text,
      frame: { left: 900 + x * cos - y * sin - width / 2, top: 900 + x * sin + y * cos - height / 2, width, height },
    };
  };
  return [0, 1].flatMap((column) =>
    rows.flatMap((row, index) => (row[column] ? [place(row[column], index, column === 1)] : [])),
  );
}
