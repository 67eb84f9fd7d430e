import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { findExcessMacroKcal } from '../../domain/food/customFood';
import { MACRO_KEYS } from '../../domain/nutrition/nutrients';
import type { ManualFoodForm } from '../../hooks/logFood/useManualFoodForm';
import { KCAL_RULES, MACRO_RULES } from '../../hooks/logFood/useManualFoodSchema';
import { useFieldSchemas } from '../../hooks/useFieldSchemas';
import { useFormatters } from '../../hooks/useFormatters';
import { AppText } from '../common/AppText';
import { FormTextField } from '../common/FormTextField';
import { Row } from '../common/Layout';
import { Section } from '../common/Section';

export function ManualNutrientFields({
  form: { control },
}: {
  form: ManualFoodForm;
}): ReactElement {
  const { t } = useTranslation(['logFood', 'common']);
  const { buildNumberField } = useFieldSchemas();
  const { formatKcal } = useFormatters();
  const [kcalText, ...macroTexts] = useWatch({ control, name: ['kcal', ...MACRO_KEYS] });
  const kcal = buildNumberField(KCAL_RULES).safeParse(kcalText).data;
  const [proteinG, carbsG, fatG] = macroTexts.map(
    text => buildNumberField(MACRO_RULES).safeParse(text).data,
  );
  const excessKcal =
    kcal === undefined ? undefined : findExcessMacroKcal({ kcal, proteinG, carbsG, fatG });
  return (
    <Section title={t('manual.nutrition')}>
      <FormTextField
        control={control}
        name="kcal"
        label={t('common:nutrients.kcal')}
        suffix={t('common:units.kcal')}
        inputMode="decimal"
      />
      <Row gap="sm" align="flex-start">
        {MACRO_KEYS.map(key => (
          <FormTextField
            key={key}
            fill
            control={control}
            name={key}
            label={t(`common:nutrients.${key}`)}
            suffix={t('common:units.g')}
            inputMode="decimal"
          />
        ))}
      </Row>
      {excessKcal === undefined ? (
        <AppText variant="caption" tone="textMuted">
          {t('manual.macroHint')}
        </AppText>
      ) : (
        <AppText variant="caption" weight="semibold" tone="warningText">
          {t('manual.macroExcess', { kcal: formatKcal(excessKcal) })}
        </AppText>
      )}
    </Section>
  );
}
