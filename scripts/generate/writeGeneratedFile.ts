import { mkdirSync, writeFileSync } from 'node:fs';

const OUTPUT_DIRECTORY = 'src/data/generated';

export function writeGeneratedFile(fileName: string, source: string): void {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  writeFileSync(
    `${OUTPUT_DIRECTORY}/${fileName}`,
    `// Output of \`npm run generate\`. Do not edit.\n${source}\n`,
  );
}
