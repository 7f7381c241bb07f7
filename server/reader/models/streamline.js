// PP-OCRv4 is exported with eight scalar steps after most convolutions. onnxruntime cannot fuse them, and
// changes its memory layout before and after each run of them, so they cost more than the convolutions.
// This says the same arithmetic in operations that it does fuse.
import { constant, editNodes, operation, tensorOf } from './onnxFile.js';

const SCALED_CONVOLUTION = ['Conv', 'Mul', 'Add'];
const SCALED_HARD_SWISH = ['Add', 'Clip', 'Mul', 'Div', 'Mul', 'Add'];

/** A Mul and an Add of scalars, as one batch normalisation of `input`. */
function scaleAndShift(input, [multiply, add], channels, constants) {
  const scalar = (node) => tensorOf(constants.get(node.input.find((name) => constants.has(name)))).values[0];
  const [output] = add.output;
  const parameters = Object.entries({
    scale: scalar(multiply),
    shift: scalar(add),
    mean: 0,
    variance: 1,
  }).map(([name, value]) => constant(`${output}.${name}`, Array(channels).fill(value)));
  const inputs = [input, ...parameters.map((parameter) => parameter.output[0])];
  return [...parameters, operation('BatchNormalization', inputs, output, { epsilon: 0 })];
}

/** x * clip(x + 3, 0, 6) / 6 */
const hardSwish = (input, output) => [
  operation('HardSigmoid', [input], `${output}.gate`, { alpha: 1 / 6, beta: 0.5 }),
  operation('Mul', [input, `${output}.gate`], output),
];

function streamlineNodes(nodes) {
  const isConstant = ({ opType }) => opType === 'Constant';
  const constants = new Map(nodes.filter(isConstant).map((node) => [node.output[0], node]));
  const remaining = nodes.filter((node) => !isConstant(node));
  const take = (pattern) =>
    pattern.every((opType, index) => remaining[index]?.opType === opType) &&
    remaining.splice(0, pattern.length);

  const streamlined = [...constants.values()];
  while (remaining.length > 0) {
    const block = take(SCALED_CONVOLUTION);
    if (!block) {
      streamlined.push(remaining.shift());
      continue;
    }
    const [convolution, ...scaling] = block;
    const [channels] = tensorOf(constants.get(convolution.input[1])).dims;
    streamlined.push(convolution, ...scaleAndShift(convolution.output[0], scaling, channels, constants));
    const activation = take(SCALED_HARD_SWISH);
    if (!activation) continue;
    const [activated] = activation[3].output;
    streamlined.push(
      ...hardSwish(scaling[1].output[0], activated),
      ...scaleAndShift(activated, activation.slice(4), channels, constants),
    );
  }
  return streamlined;
}

/** The bytes of a PP-OCRv4 network that gives the same output in less time. */
export const streamline = (bytes) => editNodes(bytes, streamlineNodes);
