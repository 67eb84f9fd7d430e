import { join } from 'node:path';

import type { LookupBarcodeDependencies } from '../../functions/src/lookupBarcode/lookupBarcode';

/** Serves the catalog that `npm run catalog:sample` writes beside the dev bundle's directory. */
export function createDevLookupBarcodeDependencies(): LookupBarcodeDependencies {
  return { catalogDirectory: join(__dirname, '../catalog') };
}
