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
  /** `details` without the items. */
  peopleDetails: string;
  /** "Peanut · May contain milk" */
  label: string;
}

export function useAllergenText(warnings: readonly AllergenWarning[]): AllergenText {
  const { t } = useTranslation('allergens');
  const formatList = useListFormatter();

  function formatAllergy({ allergy }: AllergenWarning): string {
    return isAllergenId(allergy) ? t(`names.${allergy}`) : allergy;
  }

  function formatPeople({ affectsUser, memberNames }: AllergenWarning): string {
    return formatList(affectsUser ? [t('banner.you'), ...memberNames] : memberNames);
  }

  function formatItemLine(warning: AllergenWarning): string {
    const items = formatList(warning.itemNames.map(name => t('banner.itemName', { name })));
    const source =
      warnings.length === 1
        ? t(`banner.source.${warning.level}`, { items })
        : t('banner.namedSource', { allergen: capitalizeText(formatAllergy(warning)), items });
    return warning.memberNames.length === 0
      ? source
      : t('banner.withPeople', { source, people: formatPeople(warning) });
  }

  function formatPeopleLine(warning: AllergenWarning): string {
    return t(warnings.length === 1 ? 'banner.people' : 'banner.namedPeople', {
      allergen: capitalizeText(formatAllergy(warning)),
      people: formatPeople(warning),
    });
  }

  function formatLevels(formatLevel: (level: AllergenLevel, names: string) => string): string[] {
    return [...groupBy(warnings, warning => warning.level)].map(([level, levelWarnings]) =>
      capitalizeText(formatLevel(level, formatList(levelWarnings.map(formatAllergy)))),
    );
  }

  const affectsMembers = warnings.some(warning => warning.memberNames.length > 0);
  return {
    title: formatLevels((level, allergens) => t(`banner.title.${level}`, { allergens })).join('\n'),
    details: warnings.map(formatItemLine).join('\n'),
    peopleDetails: affectsMembers
      ? warnings.map(formatPeopleLine).join('\n')
      : t('banner.ownAllergy'),
    label: formatLevels((level, allergens) => t(`label.${level}`, { allergens })).join(' · '),
  };
}
