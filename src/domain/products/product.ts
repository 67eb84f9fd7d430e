import { z } from 'zod';

import { barcodeKeySchema } from '../barcode/barcode';
import { illustrationSchema } from '../common/illustration';
import { portionSchema } from '../food/foodItem';
import { nutrientsSchema } from '../nutrition/nutrients';

const sizeSchema = z.object({ amount: z.number().positive(), unit: z.enum(['g', 'ml']) });
export type Size = z.infer<typeof sizeSchema>;

/** `portion` is the label's household measure, as in "2 tbsp (28 g)". */
const servingSchema = sizeSchema.extend({ portion: portionSchema.optional() });
export type Serving = z.infer<typeof servingSchema>;

/** `amount` is the size of one container; a multipack has several. */
const packageSizeSchema = sizeSchema.extend({ containerCount: z.int().positive() });
export type PackageSize = z.infer<typeof packageSizeSchema>;

export const productSchema = z.object({
  barcode: barcodeKeySchema,
  /** The code as Open Food Facts spells it, which identifies the product's page there. */
  sourceCode: z.string().regex(/^\d+$/),
  name: z.string().min(1),
  brand: z.string().optional(),
  illustration: illustrationSchema,
  nutrients: nutrientsSchema,
  /** `100g` is 100 ml for a liquid. `serving` is used only when the serving size is unknown. */
  nutrientBasis: z.enum(['100g', 'serving']),
  /** Whether `nutrients` describe the product after preparation, such as a soup made from powder. */
  isPrepared: z.boolean(),
  serving: servingSchema.optional(),
  packageSize: packageSizeSchema.optional(),
  ingredientsText: z.string().optional(),
  /** Each element is an AllergenId or the name of another allergen, such as "celery". */
  allergens: z.array(z.string()),
  /** The allergens that the product may contain, in the same form as `allergens`. */
  traces: z.array(z.string()),
  isPlainWater: z.boolean(),
});
export type Product = z.infer<typeof productSchema>;

/** The grams or millilitres of nutrient basis `100g`. */
export const BASIS_AMOUNT = 100;
