/** Quantised weights, one ASCII character each, since Hermes stores such a string in a byte each. */
export interface WeightTable {
  maxWeight: number;
  text: string;
}

/** The characters run from "#" to "[", so none needs escaping in JSON. */
const ZERO_CODE = 63;
const MAX_LEVEL = 28;

/** Levels are spaced quadratically, because most weights are small. */
export function encodeWeights(weights: Float32Array): WeightTable {
  const maxWeight = weights.reduce((max, weight) => Math.max(max, Math.abs(weight)), 0) || 1;
  const characters = Array.from(weights, (weight) => {
    const level = Math.round(MAX_LEVEL * Math.sqrt(Math.abs(weight) / maxWeight));
    return String.fromCharCode(ZERO_CODE + Math.sign(weight) * level);
  });
  return { maxWeight, text: characters.join('') };
}

export function decodeWeights({ maxWeight, text }: WeightTable): Float32Array {
  const weights = new Float32Array(text.length);
  const scale = maxWeight / MAX_LEVEL ** 2;
  for (let index = 0; index < text.length; index += 1) {
    const level = text.charCodeAt(index) - ZERO_CODE;
    weights[index] = level * Math.abs(level) * scale;
  }
  return weights;
}
