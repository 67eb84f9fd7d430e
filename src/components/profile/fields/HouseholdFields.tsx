import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CURRENCIES, HOUSEHOLD_SIZE_RANGE } from '../../../domain/profile/profile';
import { useAppSelector } from '../../../hooks/useAppStore';
import { selectMinHouseholdSize } from '../../../store/household/householdSelectors';
import { FieldLabel } from '../../common/FieldLabel';
import { FormTextField } from '../../common/FormTextField';
import { Column } from '../../common/Layout';
import { ListCard } from '../../common/ListCard';
import { ListRow } from '../../common/ListRow';
import { SegmentedControl } from '../../common/SegmentedControl';
import { Stepper } from '../../common/Stepper';
import { IllustrationTile } from '../../common/Tile';

import type { FieldsProps } from './fieldsProps';

export function HouseholdFields({ form: { control } }: FieldsProps): ReactElement {
  const { t } = useTranslation('onboarding');
  const { value: size, onChange: setSize } = useController({
    control,
    name: 'householdSize',
  }).field;
  const { value: currency, onChange: setCurrency } = useController({
    control,
    name: 'currency',
  }).field;
  const minSize = useAppSelector(selectMinHouseholdSize);
  return (
    <>
      <ListCard>
        <ListRow
          title={t('household.size')}
          subtitle={t('household.sizeHint')}
          leading={<IllustrationTile name="house-with-garden" tint="warning" />}
          trailing={
            <Stepper
              min={minSize}
              max={HOUSEHOLD_SIZE_RANGE.max}
              label={t('household.sizeLabel')}
              value={size}
              onChange={setSize}
            />
          }
        />
      </ListCard>
      <FormTextField
        control={control}
        name="budgetPerWeek"
        icon="cart-outline"
        label={t('household.budget')}
        suffix={currency}
        inputMode="decimal"
        selectTextOnFocus
      />
      <Column gap="xs">
        <FieldLabel>{t('household.currency')}</FieldLabel>
        <SegmentedControl
          label={t('household.currency')}
          options={CURRENCIES.map(value => ({ value, label: value }))}
          value={currency}
          onChange={setCurrency}
        />
      </Column>
    </>
  );
}
