import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button } from '../../components/common/Button';
import { Column } from '../../components/common/Layout';
import { MilestoneBackground } from '../../components/streak/MilestoneBackground';
import { MilestoneCelebration } from '../../components/streak/MilestoneCelebration';
import { SPACING } from '../../constants/layout';
import { useNavigator, useRouteParams } from '../../hooks/useNavigator';

export function MilestoneScreen(): ReactElement {
  const { t } = useTranslation('streak');
  const navigator = useNavigator();
  const isFocused = useIsFocused();
  const { milestone } = useRouteParams<'Milestone'>();
  return (
    <Column fill>
      {isFocused && <StatusBar barStyle="light-content" />}
      <MilestoneBackground milestone={milestone} />
      <SafeAreaView edges={['bottom', 'left', 'right']} style={styles.safeArea}>
        <MilestoneCelebration milestone={milestone} />
        <Button
          label={t('dismiss')}
          variant="onBrand"
          style={styles.button}
          onPress={() => navigator.goBack()}
        />
      </SafeAreaView>
    </Column>
  );
}

const styles = StyleSheet.create({
  safeArea: { flex: 1 },
  button: { margin: SPACING.lg },
});
