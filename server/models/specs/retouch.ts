import { ZERO_TO_ONE, type ModelSpec } from '../spec';

/** The retouched picture, as RGB from 0 to 1. */
export const RETOUCH = {
  name: 'retouch',
  weights: {
    package: '@upscalerjs/maxim-retouching',
    file: 'models/model.json',
    maker: 'Google Research',
    licence: 'Apache-2.0',
  },
  input: ZERO_TO_ONE,
  sizes: [{ width: 64, height: 64 }],
  outputs: { retouched: 'Identity' },
  loadsAsBuilt: true,
} satisfies ModelSpec;
