import {
  calculateLinesConfidence,
  calculateMealConfidence,
} from '../../../src/domain/analysis/confidence';
import {
  analyseMealRequestSchema,
  type AnalyseMealRequest,
  type AnalyseMealResponse,
  type TextAnalysisResponse,
} from '../../../src/domain/api/analyseMeal';
import { ApiError } from '../http/ApiError';
import { parseInput, type Endpoint } from '../http/endpoint';

import { buildImageUrl } from './image';
import { resolveLinesWithModel } from './ingredientLines';
import { buildMealResponse } from './mealResponse';
import type { ModelClient } from './modelClient';
import { resolveModelItem } from './modelItems';
import { createPhotoLimiter } from './photoLimit';

const FALLBACK_LOCALE = 'en';

export interface AnalyseMealDependencies {
  /** Returns undefined when no model is configured. */
  getModel: () => ModelClient | undefined;
  getNowMs: () => number;
}

/** Returns a tag that Intl supports, so arbitrary text reaches neither a formatter nor the model. */
function resolveLocale(locale: string): string {
  try {
    const locales = [locale.replaceAll('_', '-'), FALLBACK_LOCALE];
    return new Intl.NumberFormat(locales).resolvedOptions().locale;
  } catch {
    return FALLBACK_LOCALE;
  }
}

async function analyseImage(
  imageUrl: string,
  input: AnalyseMealRequest,
  model: ModelClient | undefined,
): Promise<AnalyseMealResponse> {
  if (!model) {
    throw new ApiError('model_unavailable', 'MODEL_BASE_URL and MODEL_NAME are not configured');
  }
  const modelItems = await model.estimatePhoto({
    imageUrl,
    note: input.note,
    locale: input.locale,
  });
  if (modelItems.length === 0) {
    throw new ApiError('no_food_detected', 'The model found no food in imageBase64');
  }
  const scoredItems = modelItems.map(modelItem => resolveModelItem(modelItem, 'meal'));
  const items = scoredItems.map(({ item }) => item);
  return buildMealResponse({ items, confidence: calculateMealConfidence(scoredItems) }, input);
}

async function analyseLines(
  ingredientLines: string[],
  input: AnalyseMealRequest,
  model: ModelClient | undefined,
): Promise<TextAnalysisResponse> {
  const lines = await resolveLinesWithModel(ingredientLines, input.locale, model);
  const meal = {
    items: lines.flatMap(({ item }) => item ?? []),
    confidence: calculateLinesConfidence(lines),
    unresolvedLines: lines.filter(({ item }) => !item).map(({ line }) => line),
  };
  return { ...buildMealResponse(meal, input), lines };
}

export function createAnalyseMealEndpoint({
  getModel,
  getNowMs,
}: AnalyseMealDependencies): Endpoint {
  const runWithinPhotoLimit = createPhotoLimiter(getNowMs);
  return {
    method: 'POST',
    maxRequestsPerMinute: 30,
    handleRequest(request) {
      const body = parseInput(analyseMealRequestSchema, request.body);
      const input = { ...body, locale: resolveLocale(body.locale) };
      const { imageBase64, ingredientLines } = input;
      if (imageBase64 !== undefined && ingredientLines === undefined) {
        const imageUrl = buildImageUrl(imageBase64);
        return runWithinPhotoLimit(request, () => analyseImage(imageUrl, input, getModel()));
      }
      if (ingredientLines !== undefined && imageBase64 === undefined) {
        return analyseLines(ingredientLines, input, getModel());
      }
      throw new ApiError(
        'invalid_request',
        'Exactly one of imageBase64 and ingredientLines is required',
      );
    },
  };
}
