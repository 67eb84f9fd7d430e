import { z } from 'zod';

export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export const unitSystemSchema = z.enum(UNIT_SYSTEMS);
export type UnitSystem = z.infer<typeof unitSystemSchema>;

// Exact definitions of the US customary units.
const KG_PER_LB = 0.45359237;
export const GRAMS_PER_OZ = 28.349523125;
export const ML_PER_FL_OZ = 29.5735295625;
const CM_PER_INCH = 2.54;
const INCHES_PER_FOOT = 12;

export const KJ_PER_KCAL = 4.184;
export const MINOR_UNITS_PER_MAJOR = 100;

export interface FeetAndInches {
  feet: number;
  inches: number;
}

/** Converts kilograms to the body weight unit of `units` (kg or lb). */
export function convertFromKg(weightKg: number, units: UnitSystem): number {
  return units === 'imperial' ? weightKg / KG_PER_LB : weightKg;
}

export function convertToKg(weight: number, units: UnitSystem): number {
  return units === 'imperial' ? weight * KG_PER_LB : weight;
}

/** Converts millilitres to the volume unit of `units` (ml or US fl oz). */
export function convertFromMl(volumeMl: number, units: UnitSystem): number {
  return units === 'imperial' ? volumeMl / ML_PER_FL_OZ : volumeMl;
}

export function convertToMl(volume: number, units: UnitSystem): number {
  return Math.round(units === 'imperial' ? volume * ML_PER_FL_OZ : volume);
}

export function convertToFeetAndInches(heightCm: number): FeetAndInches {
  const totalInches = Math.round(heightCm / CM_PER_INCH);
  return { feet: Math.floor(totalInches / INCHES_PER_FOOT), inches: totalInches % INCHES_PER_FOOT };
}

export function convertToCm({ feet, inches }: FeetAndInches): number {
  return (feet * INCHES_PER_FOOT + inches) * CM_PER_INCH;
}
