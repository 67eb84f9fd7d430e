import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import type { LogTarget } from '../../domain/diary/entryLocation';
import { usePhotoEntryPoint } from '../../hooks/analysis/usePhotoEntryPoint';
import { useNavigator } from '../../hooks/useNavigator';
import { useServices } from '../../hooks/useServices';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { SCREEN_SCROLL_PROPS } from '../common/Screen';

interface CameraProblemStateProps {
  problem: 'denied' | 'unavailable';
  target: LogTarget;
  onRetry: () => void;
}

export function CameraProblemState({
  problem,
  target,
  onRetry,
}: CameraProblemStateProps): ReactElement {
  const { t } = useTranslation(['barcode', 'common']);
  const navigator = useNavigator();
  const { permissions } = useServices();
  const { startPhotoFlow } = usePhotoEntryPoint();
  return (
    <ScrollView {...SCREEN_SCROLL_PROPS}>
      <EmptyState
        illustration="camera"
        tint="warning"
        title={t(`camera.${problem}.title`)}
        message={t(`camera.${problem}.message`)}
      >
        {problem === 'denied' ? (
          <Button
            icon="cog-outline"
            label={t('common:actions.openSettings')}
            onPress={permissions.openSettings}
          />
        ) : (
          <Button icon="refresh" label={t('common:actions.retry')} onPress={onRetry} />
        )}
        <Button
          variant="outline"
          icon="image-outline"
          label={t('scanner.libraryPhoto')}
          onPress={() => startPhotoFlow(target)}
        />
        <Button
          variant="outline"
          icon="pencil-outline"
          label={t('scanner.manual')}
          onPress={() => navigator.navigate('ManualEntry', target)}
        />
      </EmptyState>
    </ScrollView>
  );
}
