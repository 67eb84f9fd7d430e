import type { Size } from './nameParts';
import type { Amount } from './units';

/** The weight of each size relative to a medium one; about the ratios of SR28's fruit and vegetables. */
export const SIZE_FACTORS: Record<Size, number> = {
  mini: 0.35,
  small: 0.7,
  medium: 1,
  large: 1.35,
};

// prettier-ignore
const GRAMS_BY_UNIT: Record<string, number> = {
  bag: 280, ball: 125, bar: 45, block: 340, box: 340, bulb: 230, bunch: 100, can: 410,
  carton: 300, clove: 3, container: 225, cube: 5, dollop: 30, handful: 30, head: 550, jar: 400,
  knob: 15, leaf: 0.5, loaf: 570, pack: 280, package: 280, packet: 30, pat: 5, punnet: 250,
  sheet: 20, slice: 25, spray: 0.3, sprig: 1, square: 10, stalk: 40, stick: 4,
  tub: 250, wedge: 15, floret: 12, segment: 10, spear: 16,
};

// prettier-ignore
const ML_BY_UNIT: Record<string, number> = {
  bottle: 500, bowl: 355, dash: 0.6, drizzle: 7, drop: 0.05, glass: 240, mug: 300, pinch: 0.3,
  plate: 475, scoop: 70, shot: 44, splash: 15, squeeze: 5, schooner: 425, middy: 285, stubby: 375,
};

/** Returns a usual mass or volume of one `unit`, for a food that has no measure of that name. */
export function getTypicalAmount(unit: string): Amount | undefined {
  const grams = GRAMS_BY_UNIT[unit];
  const ml = ML_BY_UNIT[unit];
  if (grams !== undefined) {
    return { quantity: grams, unit: 'gram' };
  }
  return ml === undefined ? undefined : { quantity: ml, unit: 'milliliter' };
}
