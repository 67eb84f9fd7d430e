import { join } from 'node:path';

import type { LookupBarcodeDependencies } from './lookupBarcode';

export function createLookupBarcodeDependencies(): LookupBarcodeDependencies {
  // In the bundle, __dirname is functions/lib.
  return { catalogDirectory: join(__dirname, '../catalog') };
}
