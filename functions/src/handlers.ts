import { createAnalyseMealEndpoint, type AnalyseMealDependencies } from './analyseMeal/analyseMeal';
import { createHttpHandler, type HttpDependencies, type HttpHandler } from './http/httpHandler';
import {
  createLookupBarcodeEndpoint,
  type LookupBarcodeDependencies,
} from './lookupBarcode/lookupBarcode';
import { createSearchRecipesEndpoint } from './searchRecipes/searchRecipes';
import {
  createVerifyPurchaseEndpoint,
  type VerifyPurchaseDependencies,
} from './verifyPurchase/verifyPurchase';

export interface HandlerDependencies {
  http: HttpDependencies;
  analyseMeal: AnalyseMealDependencies;
  lookupBarcode: LookupBarcodeDependencies;
  verifyPurchase: VerifyPurchaseDependencies;
}

export interface Handlers {
  analyseMeal: HttpHandler;
  lookupBarcode: HttpHandler;
  searchRecipes: HttpHandler;
  verifyPurchase: HttpHandler;
}

export function createHandlers({
  http,
  analyseMeal,
  lookupBarcode,
  verifyPurchase,
}: HandlerDependencies): Handlers {
  return {
    analyseMeal: createHttpHandler(createAnalyseMealEndpoint(analyseMeal), http),
    lookupBarcode: createHttpHandler(createLookupBarcodeEndpoint(lookupBarcode), http),
    searchRecipes: createHttpHandler(createSearchRecipesEndpoint(), http),
    verifyPurchase: createHttpHandler(createVerifyPurchaseEndpoint(verifyPurchase), http),
  };
}
