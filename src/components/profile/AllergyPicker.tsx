import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IllustrationName } from '../../data/illustrationNames';
import {
  ALLERGEN_IDS,
  allergiesSchema,
  isAllergenId,
  MAX_ALLERGY_LENGTH,
  type AllergenId,
} from '../../domain/allergens/allergen';
import { isUnknownAllergy } from '../../domain/allergens/allergySpelling';
import { parseAllergies } from '../../domain/allergens/normalizeAllergy';
import { removeDuplicates, toggleValue } from '../../domain/common/arrays';
import { Chip } from '../common/Chip';
import { Column, Row } from '../common/Layout';
import { TextField } from '../common/TextField';

const ALLERGEN_ILLUSTRATIONS: Record<AllergenId, IllustrationName> = {
  milk: 'glass-of-milk',
  peanut: 'peanuts',
  tree_nuts: 'chestnut',
  gluten: 'bread',
  soy: 'pea-pod',
  egg: 'egg',
  fish: 'fish',
  shellfish: 'shrimp',
  sesame: 'bagel',
};

interface AllergyPickerProps {
  /** The initial value. */
  allergies: readonly string[];
  /** Called on each keystroke, so a typed allergy needs no confirmation. Validate with allergiesSchema. */
  onChange: (allergies: string[]) => void;
}

export function AllergyPicker({ allergies, onChange }: AllergyPickerProps): ReactElement {
  const { t } = useTranslation(['onboarding', 'common']);
  const [selectedIds, setSelectedIds] = useState(() => allergies.filter(isAllergenId));
  const [otherText, setOtherText] = useState(() =>
    allergies.filter(allergy => !isAllergenId(allergy)).join(', '),
  );
  const typedAllergies = parseAllergies(otherText);
  const unknownAllergy = typedAllergies.find(isUnknownAllergy);

  function updateAllergies(ids: AllergenId[], text: string): void {
    setSelectedIds(ids);
    setOtherText(text);
    onChange(removeDuplicates([...ids, ...parseAllergies(text)]));
  }

  return (
    <Column gap="lg">
      <Row gap="sm" wrap>
        {ALLERGEN_IDS.map(id => (
          <Chip
            key={id}
            label={t(`common:allergens.${id}`)}
            illustration={ALLERGEN_ILLUSTRATIONS[id]}
            isSelected={selectedIds.includes(id) || typedAllergies.includes(id)}
            onPress={() => updateAllergies(toggleValue(selectedIds, id), otherText)}
          />
        ))}
      </Row>
      <TextField
        label={t('allergies.otherLabel')}
        placeholder={t('allergies.otherPlaceholder')}
        hint={
          unknownAllergy === undefined
            ? t('allergies.otherHint')
            : t('allergies.unknown', { name: unknownAllergy })
        }
        error={
          allergiesSchema.safeParse(typedAllergies).success
            ? undefined
            : t('allergies.invalid', { maxLength: MAX_ALLERGY_LENGTH })
        }
        autoCapitalize="none"
        value={otherText}
        onChangeText={text => updateAllergies(selectedIds, text)}
      />
    </Column>
  );
}
