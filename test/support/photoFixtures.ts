import { buildEntry, buildItem } from '../../dev/sampleData/builders';
import type { ModelItem } from '../../functions/src/analyseMeal/modelOutput';
import type { AnalyseMealResponse } from '../../src/domain/api/analyseMeal';
import type { Analysis, FoodEntry } from '../../src/domain/diary/foodEntry';

import { CROPPED_JPEG_BASE64 } from './FakeImageEditor';
import { createTestServices, type TestOptions } from './testServices';

export function buildModelItem(overrides: Partial<ModelItem> = {}): ModelItem {
  return {
    name: 'banana',
    preparation: null,
    grams: 100,
    kcal: 95,
    proteinG: 1,
    carbsG: 23,
    fatG: 0,
    fibreG: null,
    sugarG: null,
    sodiumMg: null,
    likelyAllergens: [],
    confidence: 0.8,
    ...overrides,
  };
}

export function buildAnalysisResponse(
  overrides: Partial<AnalyseMealResponse> = {},
): AnalyseMealResponse {
  return {
    items: [
      buildItem(),
      buildItem({ name: 'Peanut sauce', grams: 60, nutrients: { kcal: 180, micros: {} } }),
    ],
    confidence: 0.72,
    benefits: [],
    sideEffects: [],
    goalFit: 'Verdict of the server',
    allergensDetected: ['peanut'],
    ...overrides,
  };
}

export function buildAnalysis(overrides: Partial<Analysis> = {}): Analysis {
  return {
    ...buildAnalysisResponse(),
    id: 'analysis-1',
    createdAt: '2027-01-12T12:00:00.000Z',
    coachId: 'grace',
    ...overrides,
  };
}

export function buildPendingPhoto({ id = 'photo-1', ...overrides }: Partial<FoodEntry> = {}) {
  return buildEntry({
    id,
    source: 'photo',
    status: 'pending',
    items: [],
    photoUri: `photos/${id}.jpg`,
    ...overrides,
  });
}

export function buildAnalysedPhoto(overrides: Partial<FoodEntry> = {}) {
  const analysis = buildAnalysis();
  const { items, confidence } = analysis;
  return buildPendingPhoto({
    status: 'analysed',
    items,
    confidence,
    analysisVersions: [analysis],
    ...overrides,
  });
}

/** Services with consent given, `photos` stored with their files, and a successful analyseMeal. */
export async function createPhotoServices(photos: FoodEntry[] = [], options: TestOptions = {}) {
  const queueDates = [...new Set(photos.map(photo => photo.date))];
  const services = await createTestServices({
    ...options,
    diary: { foods: photos },
    files: Object.fromEntries(photos.map(photo => [photo.photoUri, CROPPED_JPEG_BASE64])),
    slices: { analysis: { hasConsent: true, queueDates }, ...options.slices },
  });
  services.backend.setResponder('analyseMeal', () => Response.json(buildAnalysisResponse()));
  return services;
}
