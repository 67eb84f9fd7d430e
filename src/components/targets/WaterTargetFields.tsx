import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ProfileAnswers } from '../../domain/profile/profile';
import { calculateWaterGoalMl } from '../../domain/targets/waterGoal';
import type { TargetsForm } from '../../hooks/targets/useTargetsForm';
import { useFormatters } from '../../hooks/useFormatters';
import { FormTextField } from '../common/FormTextField';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { SwitchRow } from '../common/SwitchRow';
import { IconTile } from '../common/Tile';

export function WaterTargetFields({
  form: { control },
  profile,
}: {
  form: TargetsForm;
  profile: ProfileAnswers;
}): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const { formatVolume } = useFormatters(profile.units);
  const { value: hasOverride, onChange } = useController({ control, name: 'waterOverride' }).field;
  return (
    <>
      <ListCard>
        <ListRow
          leading={<IconTile name="water" tint="water" />}
          title={t('targets.waterGoal')}
          subtitle={t(hasOverride ? 'targets.waterCustom' : 'targets.waterComputed')}
          value={hasOverride ? undefined : formatVolume(calculateWaterGoalMl(profile))}
        />
        <SwitchRow title={t('targets.waterOverride')} isOn={hasOverride} onChange={onChange} />
      </ListCard>
      {hasOverride && (
        <FormTextField
          control={control}
          name="water"
          label={t('targets.waterField')}
          suffix={t(`common:units.volume.${profile.units}`)}
          inputMode="numeric"
          selectTextOnFocus
        />
      )}
    </>
  );
}
