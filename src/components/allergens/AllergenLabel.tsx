import type { ReactElement } from 'react';

import type { AllergenWarning } from '../../domain/allergens/allergenWarnings';
import type { FoodItem } from '../../domain/food/foodItem';
import { useAllergenText } from '../../hooks/allergens/useAllergenText';
import { useAllergenWarnings } from '../../hooks/allergens/useAllergenWarnings';
import { AppText } from '../common/AppText';

function WarningLabel({ warnings }: { warnings: readonly AllergenWarning[] }): ReactElement {
  const { label } = useAllergenText(warnings);
  return (
    <AppText variant="caption" tone="textMuted">
      {' · '}
      <AppText variant="caption" weight="bold" tone="dangerText">
        {label}
      </AppText>
    </AppText>
  );
}

/** Inline text for the end of a row's subtitle, such as " · Peanut". */
export function AllergenLabel({ items }: { items: readonly FoodItem[] }): ReactElement | null {
  const warnings = useAllergenWarnings(items);
  return warnings.length === 0 ? null : <WarningLabel warnings={warnings} />;
}
