import { statSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { buildCatalog } from './buildCatalog';
import { DEPLOYED_CATALOG_DIRECTORY, reportFailure } from './command';
import { formatProgress, formatReport } from './importReport';
import { readLines } from './readLines';

const USAGE = `Usage: npm run catalog:import -- FILE [--country COUNTRY]... [--output DIRECTORY]

FILE       An Open Food Facts JSONL export, plain or gzip
--country  Keeps the products sold there: an English name or a two-letter code
--output   The catalog to replace (default: ${DEPLOYED_CATALOG_DIRECTORY})`;

async function runImport(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      country: { type: 'string', multiple: true },
      output: { type: 'string', default: DEPLOYED_CATALOG_DIRECTORY },
      help: { type: 'boolean', short: 'h' },
    },
  });
  if (values.help) {
    console.log(USAGE);
    return;
  }
  const [inputPath] = positionals;
  if (inputPath === undefined || positionals.length > 1) {
    throw new Error(`Expected one FILE, received ${positionals.length}.\n\n${USAGE}`);
  }
  if (!statSync(inputPath, { throwIfNoEntry: false })?.isFile()) {
    throw new Error(`FILE must be an existing regular file, received ${inputPath}`);
  }

  // Aborting, unlike the default exit, deletes the files of the unfinished import.
  const controller = new AbortController();
  process.on('SIGINT', () => controller.abort(new Error('The import was interrupted.')));
  const report = await buildCatalog({
    lines: readLines(inputPath),
    catalogDirectory: values.output,
    countries: values.country,
    onProgress: progress => console.error(formatProgress(progress)),
    signal: controller.signal,
  }).catch((error: unknown) => {
    console.error(`Importing ${inputPath} failed. The previous catalog is unchanged.`);
    throw error;
  });
  console.log(formatReport(report));
}

runImport().catch(reportFailure);
