import { existsSync, mkdirSync, rmSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { openData } from './data';
import { startEngine } from './engine';
import { writeSheets, type Tile } from './sheet';
import { BODY_SUITES } from './suites/bodies';
import { ENHANCE_SUITES } from './suites/enhance';
import { FACE_SUITES } from './suites/faces';
import { PORTRAIT_SUITES } from './suites/portrait';
import { SCENE_SUITES } from './suites/scene';
import { formatRow, HEADING, reaches } from './table';

const SUITES = [...FACE_SUITES, ...PORTRAIT_SUITES, ...SCENE_SUITES, ...BODY_SUITES, ...ENHANCE_SUITES];
const SHEETS = 'out/eval';

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { only: { type: 'string', multiple: true }, workers: { type: 'string' } },
});
const [folder = process.env.EVAL_DATA] = positionals;
const names = SUITES.map(({ name }) => name);
const { only = names, workers = availableParallelism() } = values;
if (!folder || !existsSync(folder) || only.some((name) => !names.includes(name))) {
  console.error(`Usage: npm run eval -- FOLDER [--only SUITE]... [--workers N]\nSuites: ${names.join(', ')}`);
  process.exit(2);
}

const data = openData(folder);
const engine = startEngine(Number(workers));
console.log(HEADING);
try {
  for (const suite of SUITES.filter(({ name }) => only.includes(name))) {
    const sheets = path.join(SHEETS, suite.name);
    rmSync(sheets, { recursive: true, force: true });
    mkdirSync(sheets, { recursive: true });
    const sheet = (name: string, tiles: Tile[]) =>
      writeSheets(path.join(sheets, name.replace(/\W+/g, '-')), tiles);
    for (const row of await suite.run({ data, engine, sheet })) {
      console.log(formatRow(row));
      if (!reaches(row, row.floor)) process.exitCode = 1;
    }
  }
} finally {
  await engine.close();
}
console.log(
  `\nThe baseline is "the sharpest photo wins" unless named. Contact sheets of the misses are in ${SHEETS}/.`,
);
