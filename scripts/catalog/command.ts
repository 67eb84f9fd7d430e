/** Relative to the project root, where npm runs its scripts. */
export const DEPLOYED_CATALOG_DIRECTORY = 'functions/catalog';

export function reportFailure(error: unknown): void {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
