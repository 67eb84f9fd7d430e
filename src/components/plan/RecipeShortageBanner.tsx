import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RecipeShortage } from '../../domain/plan/recipeShortage';
import type { Restriction } from '../../domain/plan/restrictions';
import { usePlanFormatters } from '../../hooks/plan/usePlanFormatters';
import { useListFormatter } from '../../hooks/useListFormatter';
import { Banner } from '../common/Banner';

const MAX_RESTRICTION_COUNT = 4;

export function RecipeShortageBanner({ shortage }: { shortage: RecipeShortage }): ReactElement {
  const { t } = useTranslation(['plan', 'common', 'fasts']);
  const formatList = useListFormatter();
  const { formatAllergy, formatSlotWord } = usePlanFormatters();

  function getRestrictionName({ kind, value }: Restriction): string {
    switch (kind) {
      case 'allergy':
        return formatAllergy(value);
      case 'diet':
        return t(`common:diets.${value}`);
      case 'fast':
        return t(`fasts:categories.${value}`);
    }
  }

  const restrictionTexts = shortage.restrictions
    .slice(0, MAX_RESTRICTION_COUNT)
    .map(restriction =>
      t(`shortage.${restriction.kind}`, { name: getRestrictionName(restriction).toLowerCase() }),
    );
  return (
    <Banner
      icon="book-alert-outline"
      title={t('shortage.title', { slots: formatList(shortage.slots.map(formatSlotWord)) })}
      message={t('shortage.message', { restrictions: formatList(restrictionTexts) })}
    />
  );
}
