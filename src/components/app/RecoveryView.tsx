import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useTheme } from '../../hooks/useTheme';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { SCREEN_SCROLL_PROPS } from '../common/Screen';

interface RecoveryViewProps {
  cause: 'newerData' | 'loadFailed' | 'renderFailed';
  onRetry: () => unknown;
}

/** Depends on neither the store nor navigation, because either can be the cause of the failure. */
export function RecoveryView({ cause, onRetry }: RecoveryViewProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <SafeAreaView style={{ flex: 1, backgroundColor: colors.background }}>
      <ScrollView {...SCREEN_SCROLL_PROPS}>
        <EmptyState
          illustration="seedling"
          title={t(`recovery.${cause}.title`)}
          message={t(`recovery.${cause}.message`)}
        >
          <Button label={t('recovery.retry')} onPress={onRetry} />
        </EmptyState>
      </ScrollView>
    </SafeAreaView>
  );
}
