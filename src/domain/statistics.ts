export function calculateSum(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** `values` must not be empty. */
export function calculateMean(values: number[]): number {
  return calculateSum(values) / values.length;
}

/** `values` must not be empty. */
export function calculateMedian(values: number[]): number {
  const sortedValues = [...values].sort((a, b) => a - b);
  const middleIndex = (values.length - 1) / 2;
  return calculateMean(sortedValues.slice(Math.floor(middleIndex), Math.ceil(middleIndex) + 1));
}
