import onnxProto, { type onnx as Onnx } from 'onnx-proto';

const { AttributeProto, ModelProto, TensorProto } = onnxProto.onnx;

const TYPES = {
  float32: { code: TensorProto.DataType.FLOAT, pack: (data: ArrayLike<number>) => Float32Array.from(data) },
  int32: { code: TensorProto.DataType.INT32, pack: (data: ArrayLike<number>) => Int32Array.from(data) },
  int64: {
    code: TensorProto.DataType.INT64,
    pack: (data: ArrayLike<number>) => BigInt64Array.from(data, BigInt),
  },
  uint8: { code: TensorProto.DataType.UINT8, pack: (data: ArrayLike<number>) => Uint8Array.from(data) },
  bool: { code: TensorProto.DataType.BOOL, pack: (data: ArrayLike<number>) => Uint8Array.from(data) },
};
export type ElementType = keyof typeof TYPES;

type Attributes = Record<string, number | number[] | string | { float: number }>;

function encodeAttribute([name, value]: [string, Attributes[string]]): Onnx.IAttributeProto {
  const { INT, INTS, STRING, FLOAT } = AttributeProto.AttributeType;
  if (typeof value === 'number') return { name, type: INT, i: value };
  if (typeof value === 'string') return { name, type: STRING, s: Buffer.from(value) };
  return Array.isArray(value) ? { name, type: INTS, ints: value } : { name, type: FLOAT, f: value.float };
}

/** An ONNX graph being written. Tensors are known by the names that its methods return. */
export class Graph {
  readonly input = 'pixels';
  private readonly nodes: (Onnx.INodeProto & { input: string[]; output: string[] })[] = [];
  private readonly constants: (Onnx.ITensorProto & { name: string })[] = [];

  constant(data: ArrayLike<number>, dims: number[] = [], type: ElementType = 'float32'): string {
    const name = `c${this.constants.length}`;
    const { code, pack } = TYPES[type];
    this.constants.push({ name, dims, dataType: code, rawData: new Uint8Array(pack(data).buffer) });
    return name;
  }

  integers(values: ArrayLike<number>): string {
    return this.constant(values, [values.length], 'int64');
  }

  addWithOutputs(count: number, opType: string, input: string[], attributes: Attributes = {}): string[] {
    const output = Array.from({ length: count }, (_, index) => `t${this.nodes.length}_${index}`);
    this.nodes.push({ opType, input, output, attribute: Object.entries(attributes).map(encodeAttribute) });
    return output;
  }

  add(opType: string, input: string[], attributes?: Attributes): string {
    return this.addWithOutputs(1, opType, input, attributes)[0];
  }

  cast(tensor: string, type: ElementType): string {
    return this.add('Cast', [tensor], { to: TYPES[type].code });
  }

  reshape(tensor: string, shape: number[]): string {
    return this.add('Reshape', [tensor, this.integers(shape)]);
  }

  transpose(tensor: string, perm: number[]): string {
    return this.add('Transpose', [tensor], { perm });
  }

  /** The model's bytes, with only what `outputs` need. A string in `inputShape` names a size left open. */
  encode(inputShape: (number | string)[], outputs: [name: string, tensor: string][]): Uint8Array {
    const named = outputs.map(([name, tensor]) => ({ opType: 'Identity', input: [tensor], output: [name] }));
    const needed = new Set(outputs.map(([name]) => name));
    const kept = [];
    for (const node of [...this.nodes, ...named].reverse()) {
      if (!node.output.some((name) => needed.has(name))) continue;
      for (const name of node.input) needed.add(name);
      kept.push(node);
    }
    const dim = inputShape.map((size) =>
      typeof size === 'string' ? { dimParam: size } : { dimValue: size },
    );
    return ModelProto.encode({
      irVersion: 8,
      opsetImport: [{ domain: '', version: 18 }],
      graph: {
        name: 'model',
        node: kept.reverse(),
        initializer: this.constants.filter(({ name }) => needed.has(name)),
        input: [{ name: this.input, type: { tensorType: { elemType: TYPES.uint8.code, shape: { dim } } } }],
        output: outputs.map(([name]) => ({ name, type: { tensorType: { elemType: TYPES.float32.code } } })),
      },
    }).finish();
  }
}
