import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/common/AppText';
import { ScrollScreen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { Section } from '../../components/common/Section';
import { RestDaySummaryCard } from '../../components/faith/RestDaySummaryCard';
import { RestWeekdayList } from '../../components/faith/RestWeekdayList';

export function RestDayScreen(): ReactElement {
  const { t } = useTranslation('faith');
  return (
    <ScrollScreen header={<ScreenHeader title={t('restDay.title')} />}>
      <RestDaySummaryCard />
      <Section title={t('restDay.question')}>
        <AppText variant="caption" tone="textMuted">
          {t('restDay.explanation')}
        </AppText>
        <RestWeekdayList />
      </Section>
    </ScrollScreen>
  );
}
