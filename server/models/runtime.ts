import { createRequire } from 'node:module';

import type * as Onnx from 'onnxruntime-node';

// onnxruntime reports usage to its maker unless this is set before it loads. Load it nowhere else.
process.env.ORT_DISABLE_TELEMETRY = '1';
const runtime: typeof Onnx = createRequire(import.meta.url)('onnxruntime-node');

export const { Tensor } = runtime;

const ERRORS_ONLY = 3;

/** One thread a session: photos run side by side in worker processes instead. */
export const openSession = (
  model: Uint8Array,
  options?: Onnx.InferenceSession.SessionOptions,
): Promise<Onnx.InferenceSession> =>
  runtime.InferenceSession.create(model, { intraOpNumThreads: 1, logSeverityLevel: ERRORS_ONLY, ...options });
