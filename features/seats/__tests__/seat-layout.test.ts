import { buildSeatLayout, calculateSeatSize } from '@/features/seats/seat-layout';

import { buildSeat } from './factories';

const SEAT_WIDTH = 44;

/** Each string is a row of the room, with `x` for a seat. */
function buildPlan(...rows: string[]) {
  return rows.flatMap((text, rowIndex) =>
    [...text.matchAll(/x/g)].map(({ index }) =>
      buildSeat({ row: rowIndex + 1, column: index + 1 }),
    ),
  );
}

function buildUnplacedSeats(count: number) {
  return Array.from({ length: count }, (_, index) => buildSeat({ label: String(index + 1) }));
}

it('puts a table between two adjacent rows, split at an aisle', () => {
  const { rows } = buildSeatLayout(buildPlan('xx xx', 'xx xx'), SEAT_WIDTH);

  expect(rows.map((row) => row.tables.length)).toEqual([2, 0]);
});

it('spans a table over a seat that only one side has', () => {
  const layout = buildSeatLayout(buildPlan('x', 'xxx'), SEAT_WIDTH);

  expect(layout.rows[0].tables).toEqual([{ left: 0, width: layout.width }]);
});

it('turns an empty row into an aisle', () => {
  const { rows } = buildSeatLayout(buildPlan('x', 'x', '', 'x'), SEAT_WIDTH);

  expect(rows.map((row) => row.hasAisleBelow)).toEqual([false, true, true]);
});

it('draws any number of empty columns as one aisle', () => {
  const narrow = buildSeatLayout(buildPlan('x x'), SEAT_WIDTH);
  const wide = buildSeatLayout(buildPlan('   x        x'), SEAT_WIDTH);

  expect(wide.width).toBe(narrow.width);
  expect(narrow.width).toBeGreaterThan(buildSeatLayout(buildPlan('xx'), SEAT_WIDTH).width);
});

it("wraps unplaced seats in the server's order, without tables", () => {
  const { rows } = buildSeatLayout(buildUnplacedSeats(8), SEAT_WIDTH);

  expect(rows.map((row) => row.cells.map(({ seat }) => seat.label).join())).toEqual([
    '1,2,3,4,5,6',
    '7,8',
  ]);
  expect(rows.flatMap((row) => row.tables)).toEqual([]);
});

it('puts unplaced seats below the placed ones, behind an aisle', () => {
  const { rows } = buildSeatLayout([...buildPlan('xx'), ...buildUnplacedSeats(1)], SEAT_WIDTH);

  expect(rows.map((row) => row.cells.length)).toEqual([2, 1]);
  expect(rows[0].hasAisleBelow).toBe(true);
});

it('keeps a seat at 44 pt when the text is small', () => {
  expect(calculateSeatSize([buildSeat({ label: 'A-120' })], 0.8)).toEqual({
    width: 44,
    height: 44,
  });
});

it('widens seats for a long label', () => {
  expect(calculateSeatSize([buildSeat({ label: 'Carrel 104' })], 1)).toEqual({
    width: 80,
    height: 44,
  });
});

it('gives a Hangul syllable the width of two Latin letters', () => {
  expect(calculateSeatSize([buildSeat({ label: '노트북-104' })], 1).width).toBe(80);
});

it('enlarges seats with the text size', () => {
  expect(calculateSeatSize([buildSeat()], 1.5)).toEqual({ width: 66, height: 66 });
});
