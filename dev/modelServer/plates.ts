import type { ModelItem } from '../../functions/src/analyseMeal/modelOutput';
import type { AllergenId } from '../../src/domain/allergens/allergen';
import { calculateMacroKcal } from '../../src/domain/targets/macroTargets';

interface PlateFood {
  name: string;
  preparation?: string;
  /** The weight in each successive estimate; 0 omits the food from that estimate. */
  grams: [number, number, number];
  /** Protein, carbs and fat in 100 g. */
  macros: [number, number, number];
  allergens?: AllergenId[];
}

interface Plate {
  confidences: [number, number, number];
  foods: PlateFood[];
}

export const PLATES = {
  'Peanut sauce bowl': {
    confidences: [0.72, 0.84, 0.66],
    foods: [
      {
        name: 'chicken breast',
        preparation: 'grilled',
        grams: [140, 120, 150],
        macros: [31, 0, 4],
      },
      { name: 'white rice', grams: [100, 150, 130], macros: [3, 28, 0] },
      { name: 'broccoli', preparation: 'steamed', grams: [80, 90, 70], macros: [2, 7, 0] },
      {
        name: 'peanut sauce',
        grams: [60, 40, 80],
        macros: [6, 22, 16],
        allergens: ['peanut', 'soy'],
      },
      { name: 'olive oil', grams: [0, 5, 0], macros: [0, 0, 100] },
    ],
  },
  'Cooked breakfast': {
    confidences: [0.88, 0.81, 0.9],
    foods: [
      {
        name: 'egg',
        preparation: 'fried',
        grams: [92, 100, 92],
        macros: [14, 1, 15],
        allergens: ['egg'],
      },
      { name: 'bacon', grams: [35, 48, 30], macros: [34, 2, 35] },
      {
        name: 'whole wheat toast',
        grams: [50, 56, 60],
        macros: [16, 51, 4],
        allergens: ['gluten'],
      },
      { name: 'butter', grams: [10, 0, 7], macros: [1, 0, 81], allergens: ['milk'] },
    ],
  },
  'Unfamiliar stew': {
    confidences: [0.46, 0.55, 0.4],
    foods: [
      {
        name: 'egusi stew',
        grams: [280, 330, 250],
        macros: [9, 5, 15],
        allergens: ['fish', 'shellfish'],
      },
      { name: 'fufu', grams: [200, 240, 180], macros: [1, 36, 0] },
    ],
  },
} satisfies Record<string, Plate>;

/** Returns the model output for the estimate of `plate` at `estimateIndex`, which wraps around. */
export function buildPlateItems({ confidences, foods }: Plate, estimateIndex: number): ModelItem[] {
  const index = estimateIndex % confidences.length;
  return foods
    .map(({ name, preparation, grams: weights, macros: [protein, carbs, fat], allergens }) => {
      const grams = weights[index] ?? 0;
      const macros = {
        proteinG: (protein * grams) / 100,
        carbsG: (carbs * grams) / 100,
        fatG: (fat * grams) / 100,
      };
      return {
        name,
        preparation: preparation ?? null,
        grams,
        kcal: calculateMacroKcal(macros),
        ...macros,
        fibreG: null,
        sugarG: null,
        sodiumMg: null,
        likelyAllergens: allergens ?? [],
        confidence: confidences[index] ?? 0,
      };
    })
    .filter(item => item.grams > 0);
}
