// Usage: npm run catalog:check. firebase.json runs it before each deployment of the functions.
import { DEPLOYED_CATALOG_DIRECTORY, reportFailure } from './command';
import { verifyCatalog } from './verifyCatalog';

verifyCatalog(DEPLOYED_CATALOG_DIRECTORY).then(
  productCount => console.log(`The catalog is complete. Products: ${productCount}.`),
  reportFailure,
);
