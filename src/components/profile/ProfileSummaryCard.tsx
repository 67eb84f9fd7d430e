import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RADIUS, SPACING } from '../../constants/layout';
import { toLocalDate } from '../../domain/common/dates';
import { useAppSelector } from '../../hooks/useAppStore';
import { useFormatters } from '../../hooks/useFormatters';
import { createStylesHook } from '../../hooks/useTheme';
import { selectProfile } from '../../store/profile/profileSlice';
import { selectStreak } from '../../store/streak/streakSlice';
import { AppText } from '../common/AppText';
import { SummaryCard } from '../common/Card';
import { Column, Row } from '../common/Layout';

import { Avatar } from './Avatar';

export function ProfileSummaryCard(): ReactElement {
  const { t } = useTranslation('profile');
  const styles = useStyles();
  const { formatBodyWeight, formatDate, formatNumber } = useFormatters();
  const profile = useAppSelector(selectProfile);
  const streak = useAppSelector(selectStreak);
  const stats = [
    { label: t('stats.streak'), value: formatNumber(streak.current) },
    { label: t('stats.best'), value: formatNumber(streak.best) },
    { label: t('stats.weight'), value: formatBodyWeight(profile.weightKg) },
  ];
  return (
    <SummaryCard gap="lg">
      <Row gap="md">
        <Avatar nickname={profile.nickname} />
        <Column fill>
          <AppText variant="subheading" tone="onSummary" numberOfLines={2}>
            {profile.nickname ?? t('unnamed')}
          </AppText>
          <AppText variant="caption" tone="onSummaryMuted">
            {t('since', {
              month: formatDate(toLocalDate(new Date(profile.createdAt)), 'monthYear'),
            })}
          </AppText>
        </Column>
      </Row>
      <Row gap="sm" align="stretch" wrap>
        {stats.map(({ label, value }) => (
          <Column key={label} accessible align="center" style={styles.tile}>
            <AppText variant="subheading" tone="onSummary">
              {value}
            </AppText>
            <AppText variant="caption" tone="onSummaryMuted">
              {label}
            </AppText>
          </Column>
        ))}
      </Row>
    </SummaryCard>
  );
}

const useStyles = createStylesHook(colors => ({
  tile: {
    flexGrow: 1,
    paddingHorizontal: SPACING.xs,
    paddingVertical: 10,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.summaryTile,
  },
}));
