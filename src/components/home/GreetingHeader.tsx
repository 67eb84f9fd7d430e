import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RADIUS, SPACING } from '../../constants/layout';
import { useAppSelector } from '../../hooks/useAppStore';
import { useFormatters } from '../../hooks/useFormatters';
import { createStylesHook } from '../../hooks/useTheme';
import { selectProfile } from '../../store/profile/profileSlice';
import { selectStreak } from '../../store/streak/streakSlice';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Row } from '../common/Layout';

import { Greeting } from './Greeting';

export function GreetingHeader(): ReactElement {
  const { t } = useTranslation('home');
  const styles = useStyles();
  const { formatNumber } = useFormatters();
  const nickname = useAppSelector(state => selectProfile(state).nickname);
  const dayCount = useAppSelector(state => selectStreak(state).current);
  return (
    <Greeting
      nickname={nickname}
      trailing={
        <Row
          accessible
          role="img"
          aria-label={t('streak', { count: dayCount })}
          gap="xs"
          style={styles.streak}
        >
          <Icon name="fire" size={20} tone="warningText" />
          <AppText variant="label" weight="bold" tone="warningText">
            {formatNumber(dayCount)}
          </AppText>
        </Row>
      }
    />
  );
}

const useStyles = createStylesHook(colors => ({
  streak: {
    paddingLeft: SPACING.sm,
    paddingRight: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.warningTint,
  },
}));
