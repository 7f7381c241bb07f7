import protobuf from 'protobufjs';

// The fields of onnx.proto that are read or written here. The others pass through untouched.
const SCHEMA = `
  syntax = "proto2";
  message Model { optional Graph graph = 7; }
  message Graph { repeated Node node = 1; }
  message Node {
    repeated string input = 1; repeated string output = 2;
    optional string op_type = 4; repeated Attribute attribute = 5;
  }
  message Attribute { optional string name = 1; optional float f = 2; optional Tensor t = 5; optional int32 type = 20; }
  message Tensor { repeated int32 dims = 1; optional int32 data_type = 2; optional bytes raw_data = 9; }`;
const Model = protobuf.parse(SCHEMA).root.lookupType('Model');
const ATTRIBUTE_TYPES = { float: 1, tensor: 4 };
const FLOAT_TENSOR = 1;

/** An ONNX file with its list of nodes passed through `change`. */
export function editNodes(bytes, change) {
  const reader = protobuf.Reader.create(bytes);
  reader.discardUnknown = false;
  const model = Model.decode(reader);
  model.graph.node = change(model.graph.node);
  return Model.encode(model).finish();
}

export const operation = (opType, input, output, floats = {}) => ({
  opType,
  input,
  output: [output],
  attribute: Object.entries(floats).map(([name, f]) => ({ name, f, type: ATTRIBUTE_TYPES.float })),
});

export function constant(name, values, dims = [values.length]) {
  const t = { dims, dataType: FLOAT_TENSOR, rawData: new Uint8Array(Float32Array.from(values).buffer) };
  return {
    ...operation('Constant', [], name),
    attribute: [{ name: 'value', t, type: ATTRIBUTE_TYPES.tensor }],
  };
}

/** The `dims` and `values` of a Constant node of floats. */
export function tensorOf({ attribute: [{ t }] }) {
  return { dims: t.dims, values: new Float32Array(Uint8Array.from(t.rawData).buffer) };
}
