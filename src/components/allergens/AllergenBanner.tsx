import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AllergenCheck } from '../../hooks/allergens/useAllergenCheck';

import { AllergenWarningBanner } from './AllergenWarningBanner';

interface AllergenBannerProps {
  check: AllergenCheck;
  /** Omits the acknowledgement button, for a screen that saves nothing. */
  isReadOnly?: boolean;
  /** Omits the item's name, for a screen that shows one food and already names it. */
  isSingleFood?: boolean;
}

/** Renders nothing without a warning: the absence of a match never means that a food is safe. */
export function AllergenBanner({
  check,
  isReadOnly,
  isSingleFood,
}: AllergenBannerProps): ReactElement | null {
  const { t } = useTranslation('allergens');
  if (check.warnings.length === 0) {
    return null;
  }
  const action = { label: t('banner.acknowledge'), onPress: check.acknowledge };
  return (
    <AllergenWarningBanner
      warnings={check.warnings}
      isSingleFood={isSingleFood}
      action={check.isBlocking && !isReadOnly ? action : undefined}
    />
  );
}
