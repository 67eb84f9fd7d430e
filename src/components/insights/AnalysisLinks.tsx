import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { COACH_APPEARANCE } from '../../constants/coaches';
import { useAppSelector } from '../../hooks/useAppStore';
import { useNavigator } from '../../hooks/useNavigator';
import { selectProfile } from '../../store/profile/profileSlice';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { IllustrationTile } from '../common/Tile';

export function AnalysisLinks(): ReactElement {
  const { t } = useTranslation(['insights', 'weeklyReview']);
  const navigator = useNavigator();
  const coach = useAppSelector(state => COACH_APPEARANCE[selectProfile(state).coachId]);
  return (
    <ListCard>
      <ListRow
        title={t('weeklyReview:title')}
        subtitle={t('links.review')}
        leading={<IllustrationTile name={coach.illustration} tint={coach.tint} />}
        hasChevron
        onPress={() => navigator.navigate('WeeklyReview')}
      />
      <ListRow
        title={t('expenditure.title')}
        subtitle={t('links.expenditure')}
        leading={<IllustrationTile name="high-voltage" tint="warning" />}
        hasChevron
        onPress={() => navigator.navigate('Expenditure')}
      />
    </ListCard>
  );
}
