import type { ElementType, Graph } from './graph';
import type { TracedTensor } from './trace';

export const TO_PLANAR = [0, 3, 1, 2];
export const FROM_PLANAR = [0, 2, 3, 1];

/**
 * The ONNX tensors that hold a source tensor: `plain` in TensorFlow's layout, `planar` with the last of four
 * axes moved to second, as ONNX's convolutions want it.
 */
export interface Forms {
  plain?: string;
  planar?: string;
  /** The smaller tensor that this one only repeats. */
  repeats?: Value;
}

/** A tensor of the source graph. A layout is made only when asked for, so convolutions chain with no transposes. */
export class Value {
  readonly shape: number[];
  readonly type: ElementType;
  readonly isConstant: boolean;
  forms: Forms = {};

  constructor(
    private readonly graph: Graph,
    private readonly traced: TracedTensor,
  ) {
    const { shape, dtype, data } = traced;
    if (dtype === 'string' || dtype === 'complex64') throw new Error(`Cannot convert ${dtype} tensors.`);
    this.shape = shape;
    this.type = dtype;
    this.isConstant = data !== undefined;
  }

  get prefersPlanar(): boolean {
    return !this.isConstant && this.forms.planar !== undefined;
  }

  get numbers(): number[] {
    if (!this.traced.data) throw new Error('Expected a constant, but this tensor depends on the photo.');
    return Array.from(this.traced.data);
  }

  /** The least that broadcasts to this tensor. */
  get compact(): Value {
    const { data, dtype } = this.traced;
    if (data?.every((value) => value === data[0])) {
      return new Value(this.graph, { shape: [], dtype, data: data.slice(0, 1) });
    }
    return this.forms.repeats ?? this;
  }

  get plain(): string {
    const { graph, forms } = this;
    if (this.isConstant) return (forms.plain ??= graph.constant(this.numbers, this.shape, this.type));
    return (forms.plain ??= graph.transpose(this.planar, FROM_PLANAR));
  }

  get planar(): string {
    const { graph, forms, shape } = this;
    if (shape.length === 0) return this.plain;
    return (forms.planar ??= graph.transpose(
      shape.length === 4 ? this.plain : graph.reshape(this.plain, [1, 1, 1, ...shape].slice(-4)),
      TO_PLANAR,
    ));
  }
}
