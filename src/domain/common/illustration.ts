import { z } from 'zod';

import { ILLUSTRATION_NAMES, type IllustrationName } from '../../data/illustrationNames';

export const DEFAULT_FOOD_ILLUSTRATION: IllustrationName = 'fork-and-knife-with-plate';

/** An unknown name parses to the default, so stored data does not depend on the bundled set. */
export const illustrationSchema = z.enum(ILLUSTRATION_NAMES).catch(DEFAULT_FOOD_ILLUSTRATION);
