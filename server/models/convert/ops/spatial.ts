import { activate, type Rule, type Step } from './rule';

/** TensorFlow stores kernels as height, width, in, out; ONNX as out, in, height, width. */
const KERNEL_AXES = [3, 2, 0, 1];

const heightAndWidth = ({ attr }: Step, name: string) =>
  attr[name]?.list?.i?.slice(1, 3).map(Number) ?? [1, 1];

function windowAttributes(step: Step, kernel: number[], dilations = [1, 1]) {
  const { attr, inputs, output } = step;
  const strides = heightAndWidth(step, 'strides');
  const padding = [0, 1].map((axis) => {
    const reach = (output.shape[axis + 1] - 1) * strides[axis] + (kernel[axis] - 1) * dilations[axis] + 1;
    return atob(attr.padding?.s ?? '') === 'SAME' ? Math.max(0, reach - inputs[0].shape[axis + 1]) : 0;
  });
  return {
    strides,
    pads: [Math.floor, Math.ceil].flatMap((round) => padding.map((total) => round(total / 2))),
  };
}

function convolve(step: Step, kernel: string, group: number) {
  const { graph, inputs } = step;
  const dilations = heightAndWidth(step, 'dilations');
  const bias = inputs.slice(2, 3).map(({ numbers }) => graph.constant(numbers, [numbers.length]));
  const result = graph.add('Conv', [inputs[0].planar, graph.transpose(kernel, KERNEL_AXES), ...bias], {
    ...windowAttributes(step, inputs[1].shape, dilations),
    dilations,
    group,
  });
  return { planar: activate(step, result) };
}

const convolution: Rule = (step) => convolve(step, step.inputs[1].plain, 1);

const depthwiseConvolution: Rule = (step) => {
  const kernel = step.inputs[1];
  const [height, width, channels] = kernel.shape;
  return convolve(step, step.graph.reshape(kernel.plain, [height, width, 1, -1]), channels);
};

const pooling =
  (opType: string): Rule =>
  (step) => {
    const kernel = heightAndWidth(step, 'ksize');
    const attributes = { kernel_shape: kernel, ...windowAttributes(step, kernel) };
    return { planar: step.graph.add(opType, [step.inputs[0].planar], attributes) };
  };

export const SPATIAL_RULES: Record<string, Rule> = {
  Conv2D: convolution,
  _FusedConv2D: convolution,
  DepthwiseConv2dNative: depthwiseConvolution,
  FusedDepthwiseConv2dNative: depthwiseConvolution,
  MaxPool: pooling('MaxPool'),
  AvgPool: pooling('AveragePool'),

  Conv2DBackpropInput(step) {
    const {
      graph,
      inputs: [, kernel, x],
    } = step;
    const strides = heightAndWidth(step, 'strides');
    return {
      planar: graph.add('ConvTranspose', [x.planar, graph.transpose(kernel.plain, KERNEL_AXES)], { strides }),
    };
  },

  // By scale and not by size, so that the graph can take other input sizes.
  ResizeBilinear({ graph, attr, inputs: [x], output }) {
    const scales = graph.constant([1, 1, output.shape[1] / x.shape[1], output.shape[2] / x.shape[2]], [4]);
    const unaligned = attr.half_pixel_centers?.b ? 'half_pixel' : 'asymmetric';
    return {
      planar: graph.add('Resize', [x.planar, '', scales], {
        mode: 'linear',
        coordinate_transformation_mode: attr.align_corners?.b ? 'align_corners' : unaligned,
      }),
    };
  },

  DepthToSpace: ({ graph, attr, inputs: [x] }) => ({
    planar: graph.add('DepthToSpace', [x.planar], { blocksize: Number(attr.block_size?.i) }),
  }),
};
