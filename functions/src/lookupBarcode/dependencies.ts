import type { LookupBarcodeDependencies } from './lookupBarcode';

export function createLookupBarcodeDependencies(): LookupBarcodeDependencies {
  return {};
}
