import fc from 'fast-check';
import {
  combineReadings,
  dragCrop,
  findReceipt,
  flattenLight,
  isConvincing,
  measurePrint,
  toPixels,
  turnCrop,
  WHOLE_PHOTO,
} from '.';

function picture(width, height, lightAt) {
  const data = Uint8Array.from({ length: width * height }, (_, i) => lightAt(i % width, Math.floor(i / width)));
  return { width, height, data };
}

const within = (box, x, y) => x >= box.left && x < box.left + box.width && y >= box.top && y < box.top + box.height;

/** A sheet with a column of labels and one of amounts, as it looks in the small copy. */
function scene({ paper, table = 70, shadowAt = () => 1 }) {
  const print = { left: paper.left + 3, top: paper.top + 4, width: paper.width - 6, height: paper.height - 8 };
  const isInk = (x, y) =>
    within(print, x, y) && (y - print.top) % 6 < 2 && (x < print.left + 24 || x >= print.left + print.width - 10);
  const lightAt = (x, y) => (isInk(x, y) ? 120 : within(paper, x, y) ? 235 : table) * shadowAt(x, y);
  return { print, photo: picture(256, 192, lightAt) };
}

function expectToHold(crop, { photo, print }) {
  const box = toPixels(crop, photo);
  expect(within(box, print.left, print.top)).toBe(true);
  expect(within(box, print.left + print.width - 1, print.top + print.height - 1)).toBe(true);
}

describe('finding the receipt', () => {
  test('it crops to the paper', () => {
    const drawn = scene({ paper: { left: 90, top: 20, width: 70, height: 140 } });
    const crop = findReceipt(drawn.photo);
    expectToHold(crop, drawn);
    expect(crop.width * crop.height).toBeLessThan(0.28);
  });

  test('it never cuts print, wherever the paper lies, on any table and under a hard shadow', () => {
    const share = fc.double({ min: 0, max: 1, noNaN: true });
    const scenes = fc.record({
      width: fc.integer({ min: 50, max: 140 }),
      height: fc.integer({ min: 60, max: 192 }),
      x: share,
      y: share,
      table: fc.integer({ min: 10, max: 255 }),
      edge: share,
      depth: fc.double({ min: 0.3, max: 1, noNaN: true }),
      isUpright: fc.boolean(),
    });
    fc.assert(
      fc.property(scenes, ({ width, height, x, y, table, edge, depth, isUpright }) => {
        const paper = { width, height, left: Math.round(x * (256 - width)), top: Math.round(y * (192 - height)) };
        const isShaded = (atX, atY) => (isUpright ? atX > paper.left + edge * width : atY > paper.top + edge * height);
        const drawn = scene({ paper, table, shadowAt: (atX, atY) => (isShaded(atX, atY) ? depth : 1) });
        expectToHold(findReceipt(drawn.photo), drawn);
      }),
      { seed: 7, numRuns: 60 },
    );
  });

  test.each([
    ['a blank wall', picture(256, 192, () => 200)],
    ['a blank sheet', picture(256, 192, (x) => (x > 100 && x < 160 ? 240 : 60))],
    ['a single pixel', picture(1, 1, () => 0)],
  ])('%s is kept whole', (_, photo) => expect(findReceipt(photo)).toEqual(WHOLE_PHOTO));
});

describe('preparing print for recognition', () => {
  /** Rows of marks 16 pixels high that fall by `tilt` degrees, under light that fades to a third. */
  const page = (tilt) =>
    picture(600, 600, (x, y) => {
      const letter = Math.floor(x / 14);
      const row = y - Math.round(letter * 14 * Math.tan((tilt * Math.PI) / 180)) + 400;
      return (x % 14 < 6 && row % 40 < 16 ? 60 : 240) * (1 - x / 900);
    });

  test('the paper comes out white and the print black, also in the shade', () => {
    const { data } = flattenLight(page(0), 6);
    expect([data[10 * 600 + 16], data[10 * 600 + 576]].every((ink) => ink < 40)).toBe(true);
    expect([data[30 * 600 + 16], data[30 * 600 + 576]].every((paper) => paper > 240)).toBe(true);
  });

  test.each([-12, 0, 7])('a tilt of %d° and the height of the letters are measured', (tilt) => {
    expect(measurePrint(flattenLight(page(tilt), 6))).toEqual({ letterHeight: 16, tilt: expect.closeTo(tilt, 0) });
  });

  test('a blank page has no print', () => expect(measurePrint(picture(99, 99, () => 255))).toBeNull());
});

describe('crops', () => {
  const crop = { left: 0.25, top: 0.125, width: 0.5, height: 0.25 };

  test('a handle moves only its own edges, and stops at the border and short of the other edge', () => {
    expect(dragCrop(crop, { x: 1, y: 0 }, 5, 5)).toEqual({ ...crop, width: 0.75 });
    expect(dragCrop(crop, { x: -1, y: -1 }, -5, -5)).toEqual({ left: 0, top: 0, width: 0.75, height: 0.375 });
    expect(dragCrop(crop, { x: 0, y: -1 }, 0, 5).height).toBeCloseTo(0.1);
  });

  test('a crop turns with its photo', () => {
    expect(turnCrop(crop)).toEqual({ left: 0.625, top: 0.25, width: 0.25, height: 0.5 });
  });

  test('rounding never reaches past the picture', () => {
    const box = toPixels({ left: 0.5, top: 1, width: 0.5, height: 0 }, { width: 3, height: 3 });
    expect(box).toEqual({ left: 2, top: 2, width: 1, height: 1 });
  });
});

describe('several readings', () => {
  const reading = (amount, texts = [`TOTAL ${amount}`], date = '2027-03-04') => ({
    lines: texts.map((text) => ({ text })),
    suggestion: { amount, date, currency: null, title: null, otherAmounts: [], otherDates: [] },
  });

  test('the majority wins, and the loser stays on offer', () => {
    const readings = [reading('28.40'), reading('23.40'), reading(null), reading('23.40')];
    expect(combineReadings(readings)).toMatchObject({ amount: '23.40', otherAmounts: ['28.40'] });
  });

  test('a tie goes to the amount that was seen more often', () => {
    const readings = [reading('3.40', ['TOTAL 3,40', 'CARD 23,40']), reading('23.40', ['TOTAL 23,40', 'CASH 13,40'])];
    expect(combineReadings(readings).amount).toBe('23.40');
  });

  test('a total convinces once two passes agree', () => {
    expect(isConvincing([reading('23.40')])).toBe(false);
    expect(isConvincing([reading('28.40'), reading('23.40')])).toBe(false);
    expect(isConvincing([reading('23.40'), reading('23.40')])).toBe(true);
    expect(isConvincing([reading(null), reading(null)])).toBe(false);
  });
});
