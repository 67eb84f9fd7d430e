import type { Fast, FastKind } from '../../src/domain/fasts/fast';
import { buildFast, getDefaultSettings } from '../../src/domain/fasts/fastSettings';

import { NOW } from './builders';

/** Returns a fast with the defaults that the editor offers at the local time `createdAt`. */
export function buildSampleFast(
  kind: FastKind,
  { createdAt = NOW, ...overrides }: Partial<Fast> & { createdAt?: string } = {},
): Fast {
  return { ...buildFast(kind, kind, getDefaultSettings(kind, new Date(createdAt))), ...overrides };
}
