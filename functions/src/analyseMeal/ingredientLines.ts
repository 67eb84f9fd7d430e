import { MAX_INGREDIENT_LINE_COUNT } from '../../../src/domain/api/analyseMeal';
import {
  resolveIngredientLines,
  type ResolvedLine,
} from '../../../src/domain/ingredients/resolveLines';
import { ApiError } from '../http/ApiError';

import type { ModelClient } from './modelClient';
import { resolveModelItem } from './modelItems';

/**
 * Resolves `ingredientLines` against the catalog and sends only the unresolved ones to `model`.
 * When the model is absent or fails, those lines are returned without an item.
 */
export async function resolveLinesWithModel(
  ingredientLines: string[],
  locale: string,
  model: ModelClient | undefined,
): Promise<ResolvedLine[]> {
  if (ingredientLines.length > MAX_INGREDIENT_LINE_COUNT) {
    throw new ApiError(
      'payload_too_large',
      `ingredientLines must have at most ${MAX_INGREDIENT_LINE_COUNT} lines, received ${ingredientLines.length}`,
    );
  }
  const lines = resolveIngredientLines(ingredientLines, 'recipe');
  if (lines.length === 0) {
    throw new ApiError('invalid_request', 'ingredientLines has only headings and empty lines');
  }
  const unresolvedLines = lines.filter(({ item }) => !item);
  if (!model || unresolvedLines.length === 0) {
    return lines;
  }
  const estimates = await model
    .estimateLines({ lines: unresolvedLines.map(({ line }) => line), locale })
    .catch(() => []);
  return lines.map(line => {
    const estimate = estimates.find(({ lineIndex }) => unresolvedLines[lineIndex] === line);
    if (!estimate) {
      return line;
    }
    const { item, confidence } = resolveModelItem(estimate.item, 'recipe');
    // The model's name for the food can omit an allergen that the line states.
    const ingredientsText = [line.line, item.ingredientsText].filter(Boolean).join(', ');
    return { ...line, item: { ...item, ingredientsText }, matchScore: confidence };
  });
}
