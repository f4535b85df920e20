import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as tf from '@tensorflow/tfjs-core';
import sharp from 'sharp';

import { samplePart } from '../../test/photos';
import { loadModel } from '../vision/model';
import { loadSource } from './convert/source';
import { MODELS } from './list';

const face = await samplePart(3, { left: 1030, top: 170, width: 330, height: 330 });

function sourceInput({ channels, mean, deviation }, { width, height, rgb }, { dtype, channelsFirst }) {
  let x = tf.tensor(Float32Array.from(rgb), [1, height, width, 3]);
  if (channels === 'bgr') x = tf.reverse(x, 3);
  if (channels === 'grey') x = tf.sum(tf.mul(x, [0.299, 0.587, 0.114]), 3, true);
  x = tf.cast(tf.div(tf.sub(x, mean), deviation), dtype);
  return channelsFirst ? tf.transpose(x, [0, 3, 1, 2]) : x;
}

function channelStats(tensor, channelsFirst) {
  const { mean, variance } = tf.moments(tensor, channelsFirst ? [0, 2, 3] : [0, 1, 2], true);
  return [...mean.dataSync(), ...tf.sqrt(variance).dataSync()];
}

for (const spec of MODELS) {
  test(`the converted ${spec.name} model answers as its source does`, async () => {
    const [size] = spec.sizes;
    const pixels = { ...size, rgb: await sharp(face).resize(size).raw().toBuffer() };
    const actual = await (await loadModel(spec)).run(pixels);

    const { model, input } = await loadSource(spec, size);
    const nodes = Object.values(spec.outputs).flatMap((output) => output.channelStatsOf ?? output);
    const tensors = [model.execute(sourceInput(spec.input, pixels, input), nodes)].flat();
    const tensorOf = (node) => tensors[nodes.indexOf(node)];

    for (const [name, output] of Object.entries(spec.outputs)) {
      const expected =
        output.channelStatsOf?.flatMap((node) => channelStats(tensorOf(node), input.channelsFirst)) ??
        tensorOf(output).dataSync();
      assert.equal(actual[name].length, expected.length, name);
      const worst = expected.reduce(
        (most, value, i) => Math.max(most, Math.abs(value - actual[name][i]) / Math.max(1, Math.abs(value))),
        0,
      );
      assert.ok(worst < 0.002, `${name} differs by ${worst}`);
    }
  });
}
