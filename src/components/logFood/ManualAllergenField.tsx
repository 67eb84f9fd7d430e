import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ALLERGEN_IDS } from '../../domain/allergens/allergen';
import { toggleValue } from '../../domain/common/arrays';
import type { ManualFoodForm } from '../../hooks/logFood/useManualFoodForm';
import { Chip } from '../common/Chip';
import { Row } from '../common/Layout';
import { Section } from '../common/Section';

export function ManualAllergenField({ form }: { form: ManualFoodForm }): ReactElement {
  const { t } = useTranslation(['logFood', 'common']);
  const { value, onChange } = useController({ control: form.control, name: 'allergenIds' }).field;
  return (
    <Section title={t('manual.allergens')} detail={t('common:optional')}>
      <Row gap="sm" wrap>
        {ALLERGEN_IDS.map(id => (
          <Chip
            key={id}
            label={t(`common:allergens.${id}`)}
            isSelected={value.includes(id)}
            onPress={() => onChange(toggleValue(value, id))}
          />
        ))}
      </Row>
    </Section>
  );
}
