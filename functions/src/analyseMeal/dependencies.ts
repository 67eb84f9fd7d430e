import type { AnalyseMealDependencies } from './analyseMeal';

export function createAnalyseMealDependencies(): AnalyseMealDependencies {
  return {};
}
