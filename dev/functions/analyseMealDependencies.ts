import type { AnalyseMealDependencies } from '../../functions/src/analyseMeal/analyseMeal';

export function createDevAnalyseMealDependencies(): AnalyseMealDependencies {
  return {};
}
