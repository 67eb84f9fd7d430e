import type { LookupBarcodeDependencies } from '../../functions/src/lookupBarcode/lookupBarcode';

export function createDevLookupBarcodeDependencies(): LookupBarcodeDependencies {
  return {};
}
