import { z } from 'zod';

export interface FileFormat<Data> {
  schema: z.ZodType<Data>;
  /** `migrations[index]` converts the data of version `index + 1` to version `index + 2`. */
  migrations?: readonly ((data: unknown) => unknown)[];
}

export class NewerSchemaError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(`schemaVersion must be at most ${supportedVersion}, received ${storedVersion}`);
    this.name = 'NewerSchemaError';
  }
}

const envelopeSchema = z.object({
  schemaVersion: z.int().positive(),
  data: z.unknown().optional(),
});

function getSchemaVersion(format: FileFormat<unknown>): number {
  return (format.migrations?.length ?? 0) + 1;
}

export function encodeFile<Data>(format: FileFormat<Data>, data: Data): string {
  return JSON.stringify({ schemaVersion: getSchemaVersion(format), data });
}

/** Parses, migrates and validates `text`. Throws NewerSchemaError, SyntaxError or ZodError. */
export function decodeFile<Data>(format: FileFormat<Data>, text: string): Data {
  const { schemaVersion, data } = envelopeSchema.parse(JSON.parse(text));
  if (schemaVersion > getSchemaVersion(format)) {
    throw new NewerSchemaError(schemaVersion, getSchemaVersion(format));
  }
  const migrations = format.migrations?.slice(schemaVersion - 1) ?? [];
  return format.schema.parse(migrations.reduce((current, migrate) => migrate(current), data));
}
