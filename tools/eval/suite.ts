import type { Data } from './data';
import type { Engine } from './engine';
import type { Tile } from './sheet';

/** One line of the table. */
export interface Row {
  measure: string;
  value: number;
  /** A share from 0 to 1 unless given. An empty string is a plain number. */
  unit?: string;
  /** The counts behind the value, such as "15 of 16". */
  detail?: string;
  /** What "the sharpest photo wins" reaches, or another baseline in words. */
  baseline?: number | string;
  /** What we aim for. */
  target?: number;
  /** What has been reached. The run fails on anything worse. */
  floor?: number;
  lowerIsBetter?: boolean;
}

export interface Context {
  data: Data;
  engine: Engine;
  /** Writes contact sheets named after `name`. */
  sheet(name: string, tiles: Tile[]): Promise<void>;
}

export interface Suite {
  name: string;
  run(context: Context): Promise<Row[]>;
}
