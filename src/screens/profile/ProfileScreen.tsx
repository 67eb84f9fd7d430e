import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/common/AppText';
import { ScrollScreen } from '../../components/common/Screen';
import { AnswerList } from '../../components/profile/AnswerList';
import { ProfileLinks } from '../../components/profile/ProfileLinks';
import { ProfileSummaryCard } from '../../components/profile/ProfileSummaryCard';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation('profile');
  return (
    <ScrollScreen>
      <AppText role="heading" variant="heading">
        {t('title')}
      </AppText>
      <ProfileSummaryCard />
      <ProfileLinks />
      <AnswerList />
    </ScrollScreen>
  );
}
