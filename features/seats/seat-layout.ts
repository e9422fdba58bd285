import { MIN_TOUCH_TARGET } from '@/constants/layout';
import type { SeatResponse } from '@/lib/api-types.generated';
import { measureText } from '@/utils/text';

const SEAT_GAP = 5;
const AISLE_WIDTH = 24;
const LABEL_CHARACTER_WIDTH = 7.5;
const MAX_SEAT_SCALE = 1.6;
const UNPLACED_COLUMNS = [0, 1, 2, 4, 5, 6];

export interface SeatSize {
  width: number;
  height: number;
}

export interface LayoutRow {
  key: string;
  cells: { seat: SeatResponse; left: number }[];
  /** The table tops below this row. */
  tables: { left: number; width: number }[];
  hasAisleBelow: boolean;
}

export interface SeatLayout {
  rows: LayoutRow[];
  width: number;
}

interface Position {
  seat: SeatResponse;
  row: number;
  column: number;
}

/** Seats grow with the system's text size, and widen so that the longest label fits. */
export function calculateSeatSize(seats: SeatResponse[], fontScale: number): SeatSize {
  const scale = Math.min(Math.max(fontScale, 1), MAX_SEAT_SCALE);
  const labelLength = Math.max(0, ...seats.map((seat) => measureText(seat.label)));
  const width = Math.max(MIN_TOUCH_TARGET, labelLength * LABEL_CHARACTER_WIDTH + SEAT_GAP);
  return { width: Math.ceil(width * scale), height: Math.ceil(MIN_TOUCH_TARGET * scale) };
}

/** Seats without a position follow the others in the server's order, behind an aisle. */
function getPositions(seats: SeatResponse[]): { positions: Position[]; lastPlacedRow: number } {
  const lastPlacedRow = Math.max(0, ...seats.map((seat) => seat.row ?? 0));
  let unplacedCount = 0;

  const positions = seats.map((seat) => {
    if (seat.row !== null && seat.column !== null) {
      return { seat, row: seat.row, column: seat.column };
    }
    const index = unplacedCount++;
    return {
      seat,
      row: lastPlacedRow + 2 + Math.floor(index / UNPLACED_COLUMNS.length),
      column: 1 + UNPLACED_COLUMNS[index % UNPLACED_COLUMNS.length]!,
    };
  });
  return { positions, lastPlacedRow };
}

/** Splits numbers into ascending runs of consecutive values: 1, 2, 4 gives [1, 2] and [4]. */
function groupConsecutive(values: number[]): number[][] {
  const runs: number[][] = [];
  for (const value of [...new Set(values)].sort((first, second) => first - second)) {
    const lastRun = runs.at(-1);
    if (lastRun?.at(-1) === value - 1) lastRun.push(value);
    else runs.push([value]);
  }
  return runs;
}

/** Maps each used column to its distance from the left edge. Unused columns become one aisle. */
function calculateColumnOffsets(positions: Position[], seatWidth: number): Map<number, number> {
  const offsets = new Map<number, number>();
  let left = 0;
  for (const run of groupConsecutive(positions.map(({ column }) => column))) {
    for (const column of run) {
      offsets.set(column, left);
      left += seatWidth + SEAT_GAP;
    }
    left += AISLE_WIDTH;
  }
  return offsets;
}

/** Adjacent rows pair up and face each other across a table; an empty row or column is an aisle. */
export function buildSeatLayout(seats: SeatResponse[], seatWidth: number): SeatLayout {
  const { positions, lastPlacedRow } = getPositions(seats);
  const offsets = calculateColumnOffsets(positions, seatWidth);
  const positionsByRow = new Map<number, Position[]>();
  for (const position of positions) {
    positionsByRow.set(position.row, [...(positionsByRow.get(position.row) ?? []), position]);
  }

  function buildTables(row: number): LayoutRow['tables'] {
    const facingSeats = [row, row + 1].flatMap((value) => positionsByRow.get(value) ?? []);
    return groupConsecutive(facingSeats.map(({ column }) => column)).map((run) => ({
      left: offsets.get(run[0]!)!,
      width: run.length * (seatWidth + SEAT_GAP) - SEAT_GAP,
    }));
  }

  const rows = groupConsecutive([...positionsByRow.keys()]).flatMap((run) =>
    run.map((row, index) => ({
      key: String(row),
      // Left to right, which is also the order for a screen reader.
      cells: positionsByRow
        .get(row)!
        .map(({ seat, column }) => ({ seat, left: offsets.get(column)! }))
        .sort((first, second) => first.left - second.left),
      tables: index % 2 === 0 && row <= lastPlacedRow ? buildTables(row) : [],
      hasAisleBelow: index === run.length - 1,
    })),
  );
  return { rows, width: Math.max(0, ...offsets.values()) + seatWidth };
}
