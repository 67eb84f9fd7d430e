import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SEXES } from '../../../domain/profile/profile';
import { Chip } from '../../common/Chip';
import { FieldLabel } from '../../common/FieldLabel';
import { FormTextField } from '../../common/FormTextField';
import { Column, Row } from '../../common/Layout';

import type { FieldsProps } from './fieldsProps';

export function AboutFields({ form: { control } }: FieldsProps): ReactElement {
  const { t } = useTranslation(['onboarding', 'common']);
  const { value, onChange } = useController({ control, name: 'sex' }).field;
  return (
    <>
      <FormTextField
        control={control}
        name="birthYear"
        icon="cake-variant-outline"
        label={t('about.birthYear')}
        placeholder={t('common:optional')}
        inputMode="numeric"
      />
      <Column gap="xs">
        <FieldLabel>{t('about.sex')}</FieldLabel>
        <Row gap="sm" wrap>
          {[...SEXES, null].map(sex => (
            <Chip
              key={String(sex)}
              role="radio"
              label={t(`about.${sex ?? 'unspecified'}`)}
              isSelected={value === sex}
              onPress={() => onChange(sex)}
            />
          ))}
        </Row>
      </Column>
    </>
  );
}
