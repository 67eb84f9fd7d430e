import { z } from 'zod';

import { parseIngredientLine } from '../../../src/domain/ingredients/parseLine';

const inputSchema = z.object({ line: z.string() });

export function predictRow(input: unknown): object {
  const { amounts, name } = parseIngredientLine(inputSchema.parse(input).line);
  return { quantity: amounts[0]?.quantity ?? null, unit: amounts[0]?.unit ?? null, name };
}
