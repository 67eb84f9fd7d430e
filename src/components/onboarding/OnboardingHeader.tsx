import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/layout';
import { useNavigator } from '../../hooks/useNavigator';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { Column, Row } from '../common/Layout';
import { ProgressBar } from '../common/ProgressBar';

export function OnboardingHeader({
  step,
  stepCount,
}: {
  step: number;
  stepCount: number;
}): ReactElement {
  const { t } = useTranslation(['onboarding', 'common']);
  const navigator = useNavigator();
  return (
    <Row gap="sm" style={styles.header}>
      <IconButton
        icon="chevron-left"
        label={t('common:actions.back')}
        onPress={() => navigator.goBack()}
      />
      <Column fill>
        <ProgressBar progress={step / stepCount} />
      </Column>
      <AppText variant="caption" tone="textMuted">
        {t('progress', { step, stepCount })}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: SPACING.xs, paddingRight: SPACING.lg, paddingVertical: SPACING.xs },
});
