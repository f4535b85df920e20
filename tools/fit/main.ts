import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';

import { format, resolveConfig } from 'prettier';

import { openData } from '../eval/data';
import { ENHANCE_FITS } from './enhance';
import { EYE_SMILE_FIT } from './eyeSmile';
import type { Fit } from './fit';
import { BLUR_FIT } from './scene/blur';
import { CONTENT_FIT } from './scene/content';
import { QUALITY_FIT } from './scene/quality';

const FITS: Fit[] = [BLUR_FIT, CONTENT_FIT, QUALITY_FIT, EYE_SMILE_FIT, ...ENHANCE_FITS];

/** Rounding the weights to this precision changes no score by more than 0.1. */
const SIGNIFICANT_DIGITS = 5;

const roundNumber = (_key: string, value: unknown) =>
  typeof value === 'number' ? Number(value.toPrecision(SIGNIFICANT_DIGITS)) : value;

async function writeWeights(filepath: string, weights: object): Promise<void> {
  const options = { ...(await resolveConfig(filepath)), filepath };
  await writeFile(filepath, await format(JSON.stringify(weights, roundNumber), options));
}

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { only: { type: 'string', multiple: true } },
});
const [dataDirectory = process.env.EVAL_DATA] = positionals;
const fitNames = FITS.map(({ name }) => name);
const selectedNames = values.only ?? fitNames;
if (!dataDirectory || !existsSync(dataDirectory) || selectedNames.some((name) => !fitNames.includes(name))) {
  console.error(`Usage: npm run fit -- DIRECTORY [--only FIT]...\nFits: ${fitNames.join(', ')}`);
  process.exit(2);
}

const data = openData(dataDirectory);
for (const fit of FITS.filter(({ name }) => selectedNames.includes(name))) {
  await writeWeights(fit.outputPath, await fit.computeWeights(data));
  console.log(`Wrote ${fit.outputPath}`);
}
