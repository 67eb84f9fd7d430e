import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '../../common/Card';
import { FormTextField } from '../../common/FormTextField';
import { Greeting } from '../../home/Greeting';

import type { FieldsProps } from './fieldsProps';

export function NameFields({ form: { control } }: FieldsProps): ReactElement {
  const { t } = useTranslation(['onboarding', 'common']);
  const nickname = useWatch({ control, name: 'nickname' });
  return (
    <>
      <FormTextField
        control={control}
        name="nickname"
        label={t('name.label')}
        placeholder={t('common:optional')}
        autoCapitalize="words"
        autoComplete="given-name"
        autoCorrect={false}
        returnKeyType="done"
      />
      <Card tint="action">
        <Greeting nickname={nickname.trim()} />
      </Card>
    </>
  );
}
