import type { ReactElement } from 'react';

import type { AllergenWarning } from '../../domain/allergens/allergenWarnings';
import { useAllergenText } from '../../hooks/allergens/useAllergenText';
import { Banner } from '../common/Banner';
import type { ButtonProps } from '../common/Button';

interface AllergenWarningBannerProps {
  warnings: readonly AllergenWarning[];
  isSingleFood?: boolean;
  action?: ButtonProps;
}

export function AllergenWarningBanner({
  warnings,
  isSingleFood,
  action,
}: AllergenWarningBannerProps): ReactElement {
  const { title, details, peopleDetails } = useAllergenText(warnings);
  return (
    <Banner
      tint="danger"
      title={title}
      message={isSingleFood ? peopleDetails : details}
      action={action}
    />
  );
}
