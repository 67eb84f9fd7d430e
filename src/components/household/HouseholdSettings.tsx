import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HOUSEHOLD_SIZE_RANGE } from '../../domain/profile/profile';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useFormatters } from '../../hooks/useFormatters';
import { useNavigator } from '../../hooks/useNavigator';
import {
  selectHouseholdSize,
  selectMinHouseholdSize,
} from '../../store/household/householdSelectors';
import { selectProfile } from '../../store/profile/profileSlice';
import { updateProfile } from '../../store/profile/profileThunks';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { Stepper } from '../common/Stepper';
import { IllustrationTile } from '../common/Tile';

export function HouseholdSettings(): ReactElement {
  const { t } = useTranslation('household');
  const dispatch = useAppDispatch();
  const navigator = useNavigator();
  const { formatMoney } = useFormatters();
  const size = useAppSelector(selectHouseholdSize);
  const minSize = useAppSelector(selectMinHouseholdSize);
  const budgetPerWeek = useAppSelector(state => selectProfile(state).budgetPerWeek);
  return (
    <ListCard>
      <ListRow
        title={t('size')}
        subtitle={t('sizeHint')}
        leading={<IllustrationTile name="house-with-garden" tint="warning" />}
        trailing={
          <Stepper
            label={t('sizeLabel')}
            value={size}
            min={minSize}
            max={HOUSEHOLD_SIZE_RANGE.max}
            onChange={householdSize => dispatch(updateProfile({ householdSize }))}
          />
        }
      />
      <ListRow
        hasChevron
        title={t('budget')}
        subtitle={formatMoney(budgetPerWeek)}
        leading={<IllustrationTile name="money-bag" tint="action" />}
        onPress={() => navigator.navigate('EditAnswer', { questionId: 'household' })}
      />
    </ListCard>
  );
}
