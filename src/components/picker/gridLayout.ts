export interface Grid {
  columns: number;
  /** A tile's side, and the distance from one tile to the next. */
  side: number;
  pitch: number;
}

/** `along` runs from the start edge, so the same numbers serve both directions. */
interface Place {
  along: number;
  down: number;
}

export function placeOf(index: number, { columns, pitch }: Grid): Place {
  'worklet';
  return { along: (index % columns) * pitch, down: Math.floor(index / columns) * pitch };
}

/** The index of the filled slot nearest to a tile at this place. */
export function indexAt({ along, down }: Place, { columns, pitch }: Grid, count: number): number {
  'worklet';
  const column = Math.min(columns - 1, Math.max(0, Math.round(along / pitch)));
  const row = Math.min(Math.ceil(count / columns) - 1, Math.max(0, Math.round(down / pitch)));
  return Math.min(count - 1, row * columns + column);
}

export interface Move {
  from: number;
  to: number;
}

/** Where the tile at `index` stands while another is held over a new slot. */
export function slotDuring(move: Move | undefined, index: number): number {
  if (!move) return index;
  if (index === move.from) return move.to;
  const withoutHeld = index > move.from ? index - 1 : index;
  return withoutHeld >= move.to ? withoutHeld + 1 : withoutHeld;
}
