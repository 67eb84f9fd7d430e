import type { ReactElement } from 'react';

import type { AllergenWarning } from '../../domain/allergens/allergenWarnings';
import { useAllergenText } from '../../hooks/allergens/useAllergenText';
import { Banner } from '../common/Banner';
import type { ButtonProps } from '../common/Button';

interface AllergenWarningBannerProps {
  warnings: readonly AllergenWarning[];
  action?: ButtonProps;
}

export function AllergenWarningBanner({
  warnings,
  action,
}: AllergenWarningBannerProps): ReactElement {
  const { title, details } = useAllergenText(warnings);
  return <Banner tint="danger" title={title} message={details} action={action} />;
}
