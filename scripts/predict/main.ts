// Usage: npm run predict -- TASK. Maps each JSON line of stdin to one JSON line of stdout.
import { readdirSync } from 'node:fs';
import { join, parse } from 'node:path';
import { createInterface } from 'node:readline';

interface TaskModule {
  predictRow: (input: unknown) => object;
}

async function runTask(taskName: string | undefined): Promise<void> {
  const taskNames = readdirSync(join(__dirname, 'tasks')).map(fileName => parse(fileName).name);
  if (taskName === undefined || !taskNames.includes(taskName)) {
    throw new Error(`TASK must be one of ${taskNames.join(', ')}; received ${taskName}`);
  }
  const { predictRow } = (await import(`./tasks/${taskName}.ts`)) as TaskModule;
  for await (const line of createInterface({ input: process.stdin })) {
    if (line.trim() !== '') {
      console.log(JSON.stringify(predictRow(JSON.parse(line))));
    }
  }
}

runTask(process.argv[2]).catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
