import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { RestoreSheet } from '../../components/backup/RestoreSheet';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Icon } from '../../components/common/Icon';
import { Column, Row } from '../../components/common/Layout';
import { Screen } from '../../components/common/Screen';
import { WelcomeArtwork } from '../../components/onboarding/WelcomeArtwork';
import { SPACING } from '../../constants/layout';
import { useBackupRestore } from '../../hooks/backup/useBackupRestore';
import { useNavigator } from '../../hooks/useNavigator';

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation(['onboarding', 'common']);
  const navigator = useNavigator();
  const restore = useBackupRestore();
  return (
    <Screen statusBarTone="actionTint">
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <WelcomeArtwork />
        <Column gap="xs" justify="center" style={styles.introduction}>
          <AppText role="heading" variant="display" align="center">
            {t('common:appName')}
          </AppText>
          <AppText tone="textMuted" align="center">
            {t('welcome.tagline')}
          </AppText>
        </Column>
        <Column style={styles.actions}>
          <Button label={t('welcome.start')} onPress={() => navigator.navigate('Onboarding')} />
          <Button
            variant="text"
            size="small"
            label={t('welcome.restore')}
            onPress={restore.pickBackup}
          />
          <Row gap="xs" justify="center">
            <Icon name="shield-check-outline" size={16} tone="textMuted" />
            <AppText variant="caption" tone="textMuted">
              {t('welcome.privacy')}
            </AppText>
          </Row>
        </Column>
      </ScrollView>
      <RestoreSheet restore={restore} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  introduction: { flexGrow: 2, padding: SPACING.lg },
  actions: { padding: SPACING.lg },
});
