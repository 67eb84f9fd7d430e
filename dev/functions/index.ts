import { createHandlers } from '../../functions/src/handlers';
import { createCloudFunction, firebaseDependencies } from '../../functions/src/http/cloudFunction';

import { createDevAnalyseMealDependencies } from './analyseMealDependencies';
import { createDevLookupBarcodeDependencies } from './lookupBarcodeDependencies';
import { createDevVerifyPurchaseDependencies } from './verifyPurchaseDependencies';

/** The browser preview calls the functions from another origin. */
const OPTIONS = { cors: true };

const handlers = createHandlers({
  http: firebaseDependencies,
  analyseMeal: createDevAnalyseMealDependencies(),
  lookupBarcode: createDevLookupBarcodeDependencies(),
  verifyPurchase: createDevVerifyPurchaseDependencies(),
});

export const analyseMeal = createCloudFunction(handlers.analyseMeal, OPTIONS);
export const lookupBarcode = createCloudFunction(handlers.lookupBarcode, OPTIONS);
export const searchRecipes = createCloudFunction(handlers.searchRecipes, OPTIONS);
export const verifyPurchase = createCloudFunction(handlers.verifyPurchase, OPTIONS);
