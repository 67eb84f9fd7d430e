import { createLazyGetter } from '../../../src/domain/common/lazy';

import type { AnalyseMealDependencies } from './analyseMeal';
import { createModelClient } from './modelClient';
import { readModelSettings } from './modelSettings';

export function createAnalyseMealDependencies(
  environment: Record<string, string | undefined> = process.env,
): AnalyseMealDependencies {
  return {
    // Every function loads this module, but only analyseMeal has the MODEL_API_KEY secret.
    getModel: createLazyGetter(() => {
      const settings = readModelSettings(environment);
      return settings && createModelClient(settings);
    }),
    getNowMs: Date.now,
  };
}
