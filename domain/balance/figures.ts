/** Seconds. Target and actual are exact; the difference is that of the two as they are shown. */
export interface Figures {
  target: number;
  actual: number;
  difference: number;
}

export const toWholeMinute = (seconds: number): number => Math.round(seconds / 60) * 60;

// Rounding the exact difference instead could show 8:00, 9:00 and +1:01 side by side.
export const figuresOf = (target: number, actual: number): Figures => ({
  target,
  actual,
  difference: toWholeMinute(actual) - toWholeMinute(target),
});

export const sumFigures = (parts: readonly Figures[]): Figures =>
  figuresOf(
    parts.reduce((sum, part) => sum + part.target, 0),
    parts.reduce((sum, part) => sum + part.actual, 0),
  );

/** What is missing when the differences on show are added by hand, because each was rounded on its own. */
export const roundingGap = (
  total: Pick<Figures, 'difference'>,
  parts: readonly Pick<Figures, 'difference'>[],
): number => parts.reduce((gap, part) => gap - part.difference, total.difference);
