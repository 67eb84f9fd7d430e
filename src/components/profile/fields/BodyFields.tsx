import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { UNIT_SYSTEMS } from '../../../domain/common/units';
import { useBodyFieldSync } from '../../../hooks/profile/useBodyFieldSync';
import { FormTextField } from '../../common/FormTextField';
import { Row } from '../../common/Layout';
import { SegmentedControl } from '../../common/SegmentedControl';

import type { FieldsProps } from './fieldsProps';

function MetricFields({ form }: FieldsProps): ReactElement {
  const { t } = useTranslation(['onboarding', 'common']);
  const { syncFromKg, syncFromCm } = useBodyFieldSync(form);
  const sharedProps = { control: form.control, inputMode: 'decimal' } as const;
  return (
    <>
      <FormTextField
        {...sharedProps}
        name="weightKg"
        icon="scale-bathroom"
        label={t('body.weight')}
        suffix={t('common:units.bodyWeight.metric')}
        onChangeText={syncFromKg}
      />
      <FormTextField
        {...sharedProps}
        name="heightCm"
        icon="human-male-height"
        label={t('body.height')}
        suffix={t('common:units.cm')}
        onChangeText={syncFromCm}
      />
    </>
  );
}

function ImperialFields({ form }: FieldsProps): ReactElement {
  const { t } = useTranslation(['onboarding', 'common']);
  const { syncFromLb, syncFromFeetAndInches } = useBodyFieldSync(form);
  const sharedProps = { control: form.control, inputMode: 'decimal' } as const;
  return (
    <>
      <FormTextField
        {...sharedProps}
        name="weightLb"
        icon="scale-bathroom"
        label={t('body.weight')}
        suffix={t('common:units.bodyWeight.imperial')}
        onChangeText={syncFromLb}
      />
      <Row gap="md" align="flex-start">
        <FormTextField
          {...sharedProps}
          fill
          name="heightFeet"
          icon="human-male-height"
          label={t('body.heightFeet')}
          suffix={t('common:units.ft')}
          onChangeText={syncFromFeetAndInches}
        />
        <FormTextField
          {...sharedProps}
          fill
          name="heightInches"
          label={t('body.heightInches')}
          suffix={t('common:units.in')}
          onChangeText={syncFromFeetAndInches}
        />
      </Row>
    </>
  );
}

export function BodyFields({ form }: FieldsProps): ReactElement {
  const { t } = useTranslation('onboarding');
  const { value: units, onChange } = useController({ control: form.control, name: 'units' }).field;
  return (
    <>
      <SegmentedControl
        label={t('body.units')}
        options={UNIT_SYSTEMS.map(value => ({ value, label: t(`body.${value}`) }))}
        value={units}
        onChange={onChange}
      />
      {units === 'metric' ? <MetricFields form={form} /> : <ImperialFields form={form} />}
    </>
  );
}
