import { useTranslation } from 'react-i18next';

import { isAllergenId, type AllergenLevel } from '../../domain/allergens/allergen';
import type { AllergenWarning } from '../../domain/allergens/allergenWarnings';
import { groupBy } from '../../domain/common/arrays';
import { capitalizeText } from '../../domain/common/text';
import { useListFormatter } from '../useListFormatter';

interface AllergenText {
  /** "Contains peanut and milk", with a second line for level `may_contain`. */
  title: string;
  /** One line a warning, which names the items and the household members. */
  details: string;
  /** "Peanut · May contain milk" */
  label: string;
}

export function useAllergenText(warnings: readonly AllergenWarning[]): AllergenText {
  const { t } = useTranslation('allergens');
  const formatList = useListFormatter();

  function formatAllergy({ allergy }: AllergenWarning): string {
    return isAllergenId(allergy) ? t(`names.${allergy}`) : allergy;
  }

  function formatDetails(warning: AllergenWarning): string {
    const { itemNames, affectsUser, memberNames } = warning;
    const items = formatList(itemNames.map(name => name.trim() || t('banner.unnamedItem')));
    const source =
      warnings.length === 1
        ? t(`banner.source.${warning.level}`, { items })
        : t('banner.namedSource', { allergen: capitalizeText(formatAllergy(warning)), items });
    const people = formatList(affectsUser ? [t('banner.you'), ...memberNames] : memberNames);
    return memberNames.length === 0 ? source : t('banner.withPeople', { source, people });
  }

  function formatLevels(formatLevel: (level: AllergenLevel, names: string) => string): string[] {
    return [...groupBy(warnings, warning => warning.level)].map(([level, levelWarnings]) =>
      capitalizeText(formatLevel(level, formatList(levelWarnings.map(formatAllergy)))),
    );
  }

  return {
    title: formatLevels((level, allergens) => t(`banner.title.${level}`, { allergens })).join('\n'),
    details: warnings.map(formatDetails).join('\n'),
    label: formatLevels((level, allergens) => t(`label.${level}`, { allergens })).join(' · '),
  };
}
