// Usage: npm run catalog:sample. Replaces the catalog that the emulated lookupBarcode serves.
import { join } from 'node:path';

import { buildCatalog } from '../../scripts/catalog/buildCatalog';
import { reportFailure } from '../../scripts/catalog/command';
import { SAMPLE_RECORDS } from '../sampleData/sampleProducts';

buildCatalog({
  lines: Object.values(SAMPLE_RECORDS).map(record => Buffer.from(JSON.stringify(record))),
  catalogDirectory: join(__dirname, 'catalog'),
}).catch(reportFailure);
