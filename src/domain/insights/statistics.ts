import { sumBy } from '../common/math';

interface WeightedPoint {
  x: number;
  y: number;
  weight: number;
}

interface LineFit {
  slope: number;
  intercept: number;
  /** The weighted sum of squared deviations of x from its mean. */
  xSumOfSquares: number;
}

/** Returns the mean of the defined `values`, or undefined when there is none. */
export function calculateMean(values: readonly (number | undefined)[]): number | undefined {
  const known = values.filter(value => value !== undefined);
  return known.length === 0 ? undefined : sumBy(known, value => value) / known.length;
}

export function calculateMedian(values: readonly number[]): number | undefined {
  const sorted = [...values].sort((first, second) => first - second);
  const middleIndex = (sorted.length - 1) / 2;
  return calculateMean([sorted[Math.floor(middleIndex)], sorted[Math.ceil(middleIndex)]]);
}

/**
 * Weighted least squares. A positive `ridgePenalty` shrinks the slope toward 0; without it, `points`
 * must have two distinct x values.
 */
export function fitLine(points: readonly WeightedPoint[], ridgePenalty = 0): LineFit {
  let weightSum = 0;
  let xSum = 0;
  let ySum = 0;
  let xxSum = 0;
  let xySum = 0;
  for (const { x, y, weight } of points) {
    weightSum += weight;
    xSum += weight * x;
    ySum += weight * y;
    xxSum += weight * x * x;
    xySum += weight * x * y;
  }
  const xSumOfSquares = xxSum - (xSum * xSum) / weightSum;
  const slope = (xySum - (xSum * ySum) / weightSum) / (xSumOfSquares + ridgePenalty);
  return { slope, intercept: (ySum - slope * xSum) / weightSum, xSumOfSquares };
}
