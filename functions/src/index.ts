import { createAnalyseMealDependencies } from './analyseMeal/dependencies';
import { createHandlers } from './handlers';
import { createCloudFunction, firebaseDependencies } from './http/cloudFunction';
import { createLookupBarcodeDependencies } from './lookupBarcode/dependencies';
import { createVerifyPurchaseDependencies } from './verifyPurchase/dependencies';

const handlers = createHandlers({
  http: firebaseDependencies,
  analyseMeal: createAnalyseMealDependencies(),
  lookupBarcode: createLookupBarcodeDependencies(),
  verifyPurchase: createVerifyPurchaseDependencies(),
});

export const analyseMeal = createCloudFunction(handlers.analyseMeal, {
  secrets: ['MODEL_API_KEY'],
});
export const lookupBarcode = createCloudFunction(handlers.lookupBarcode);
export const searchRecipes = createCloudFunction(handlers.searchRecipes);
export const verifyPurchase = createCloudFunction(handlers.verifyPurchase);
