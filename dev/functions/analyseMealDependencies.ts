import type { AnalyseMealDependencies } from '../../functions/src/analyseMeal/analyseMeal';
import { createAnalyseMealDependencies } from '../../functions/src/analyseMeal/dependencies';
import { MODEL_SERVER_URL } from '../emulatorSettings';

const STAND_IN_ENVIRONMENT = {
  MODEL_BASE_URL: MODEL_SERVER_URL,
  MODEL_NAME: 'stand-in',
  MODEL_API_KEY: 'stand-in',
};

/** Uses the MODEL_* variables when MODEL_BASE_URL is set, and the stand-in server otherwise. */
export function createDevAnalyseMealDependencies(): AnalyseMealDependencies {
  return createAnalyseMealDependencies(
    process.env.MODEL_BASE_URL ? process.env : STAND_IN_ENVIRONMENT,
  );
}
