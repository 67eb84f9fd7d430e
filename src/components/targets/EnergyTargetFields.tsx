import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { MACRO_KEYS } from '../../domain/nutrition/nutrients';
import {
  calculateMacroKcal,
  hasMacroMismatch,
  MIN_SUGGESTED_KCAL,
} from '../../domain/targets/macroTargets';
import { useEnergyFieldSchemas, type TargetsForm } from '../../hooks/targets/useTargetsForm';
import { useFormatters } from '../../hooks/useFormatters';
import { Banner } from '../common/Banner';
import { FormTextField } from '../common/FormTextField';
import { Row } from '../common/Layout';

import { TargetSummaryCard } from './TargetSummaryCard';

export function EnergyTargetFields({ form: { control } }: { form: TargetsForm }): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const { formatKcal } = useFormatters();
  const { kcal: kcalField, ...macroFields } = useEnergyFieldSchemas();
  const values = useWatch({ control });
  const kcal = kcalField.safeParse(values.kcal).data;
  const macros = z.object(macroFields).safeParse(values).data;
  const fieldProps = { control, inputMode: 'numeric', selectTextOnFocus: true } as const;
  return (
    <>
      <TargetSummaryCard kcal={kcal} macros={macros} />
      <FormTextField
        {...fieldProps}
        name="kcal"
        label={t('common:nutrients.kcal')}
        suffix={t('common:units.kcal')}
      />
      <Row gap="sm" align="flex-start">
        {MACRO_KEYS.map(key => (
          <FormTextField
            key={key}
            {...fieldProps}
            fill
            name={key}
            label={t(`common:nutrients.${key}`)}
            suffix={t('common:units.g')}
          />
        ))}
      </Row>
      {kcal !== undefined && macros && hasMacroMismatch({ ...macros, kcal }) && (
        <Banner
          title={t('targets.mismatchTitle', { macroKcal: formatKcal(calculateMacroKcal(macros)) })}
          message={t('targets.mismatchMessage', { kcal: formatKcal(kcal) })}
        />
      )}
      {kcal !== undefined && kcal < MIN_SUGGESTED_KCAL && (
        <Banner
          title={t('targets.lowTitle')}
          message={t('targets.lowMessage', { kcal: formatKcal(MIN_SUGGESTED_KCAL) })}
        />
      )}
    </>
  );
}
