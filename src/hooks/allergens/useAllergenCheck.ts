import { useState } from 'react';

import {
  isWarningAcknowledged,
  type AllergenWarning,
} from '../../domain/allergens/allergenWarnings';
import type { FoodItem } from '../../domain/food/foodItem';

import { useAllergenWarnings } from './useAllergenWarnings';

export interface AllergenCheck {
  warnings: AllergenWarning[];
  /** True while a warning is not acknowledged; Save stays disabled. */
  isBlocking: boolean;
  /** Acknowledges the current warnings only. */
  acknowledge: () => void;
}

export function useAllergenCheck(items: readonly FoodItem[]): AllergenCheck {
  const warnings = useAllergenWarnings(items);
  const [shownWarnings, setShownWarnings] = useState<AllergenWarning[]>([]);
  return {
    warnings,
    isBlocking: warnings.some(warning => !isWarningAcknowledged(warning, shownWarnings)),
    acknowledge: () => setShownWarnings([...shownWarnings, ...warnings]),
  };
}
