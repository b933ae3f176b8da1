/** A line's upright bounding box, by its centre. */
export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** Slopes are tried in steps of a third of a degree, up to about 17° either way. */
const STEP = 0.006;
const STEPS = 50;
const MAX_VOTERS = 50;
const MAX_SLOPES = 3;
/** Peaks of the vote that are nearer to each other than this are one slope. */
const PEAK_STEPS = 4;

/** Marks each slope by how nearly it leads `along` to `across`: 1 when exactly, 0 when it misses by `slack`. */
function markSlopes(marks: Float32Array, along: number, across: number, slack: number): void {
  const centre = across / along / STEP + STEPS;
  const reach = slack / Math.abs(along) / STEP;
  const last = Math.min(2 * STEPS, centre + reach);
  for (let step = Math.max(0, Math.ceil(centre - reach)); step <= last; step++) {
    const fit = 1 - Math.abs(step - centre) / reach;
    if (fit > (marks[step] ?? 0)) marks[step] = fit;
  }
}

/** How well each slope gives this box a neighbour in its row, and a flush neighbour in its column. */
function castVotes(box: Box, boxes: readonly Box[], size: number, votes: Float32Array): void {
  const row = new Float32Array(votes.length);
  const column = new Float32Array(votes.length);
  for (const other of boxes) {
    const dx = other.x - box.x;
    const dy = other.y - box.y;
    if (Math.abs(dy) > 14 * size) continue;
    const overhang = (other.width - box.width) / 2;
    if (Math.abs(dx) > (other.width + box.width) / 2) {
      markSlopes(row, dx, dy, size / 2);
    } else if (Math.abs(dy) > 3 * size) {
      markSlopes(column, dy, overhang - dx, size / 3);
      markSlopes(column, dy, -overhang - dx, size / 3);
    }
  }
  for (let step = 0; step < votes.length; step++) {
    votes[step] = (votes[step] ?? 0) + (row[step] ?? 0) + (column[step] ?? 0) / 2;
  }
}

/**
 * The slopes that the printed rows may have, the likeliest first. Rows alone cannot tell the true slope from one that
 * pairs each label with the next row's value, so the columns' edges vote too.
 */
export function estimateSlopes(boxes: readonly Box[]): number[] {
  // Tilt makes the frames of long lines higher, so the lower ones tell the size of the print.
  const size = boxes.map((box) => box.height).sort((a, b) => a - b)[boxes.length >> 2] ?? 0;
  const votes = new Float32Array(2 * STEPS + 1);
  const stride = Math.ceil(boxes.length / MAX_VOTERS);
  boxes.forEach((box, index) => index % stride === 0 && castVotes(box, boxes, size, votes));
  // Of two slopes that fit alike, the flatter is likelier.
  const ranked = Array.from(votes, (vote, index) => {
    const step = index - STEPS;
    return { step, vote: vote * (1 - (0.2 * Math.abs(step)) / STEPS) };
  }).sort((a, b) => b.vote - a.vote);
  const least = (ranked[0]?.vote ?? 0) / 2;
  const peaks: number[] = [];
  for (const { step, vote } of ranked) {
    if (vote <= least || peaks.length === MAX_SLOPES) break;
    if (peaks.every((peak) => Math.abs(peak - step) > PEAK_STEPS)) peaks.push(step);
  }
  return peaks.length > 0 ? peaks.map((step) => step * STEP) : [0];
}
