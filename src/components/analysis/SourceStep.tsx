import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LogTarget } from '../../domain/diary/entryLocation';
import { usePhotoSource, type PickedPhoto } from '../../hooks/analysis/usePhotoSource';
import { useAppSelector } from '../../hooks/useAppStore';
import { useNavigator } from '../../hooks/useNavigator';
import { useServices } from '../../hooks/useServices';
import { selectAnalysisBlocker } from '../../store/analysis/analysisSelectors';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { Column } from '../common/Layout';
import { ScrollScreen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';

import { LimitSheet } from './LimitSheet';
import { PhotoTips } from './PhotoTips';

const SOURCES = [
  { source: 'camera', icon: 'camera' },
  { source: 'photoLibrary', icon: 'image-multiple-outline' },
] as const;

interface SourceStepProps {
  target: LogTarget;
  onPicked: (photo: PickedPhoto) => void;
}

/** Offers the camera and the library, without a source whose permission was refused. */
export function SourceStep({ target, onPicked }: SourceStepProps): ReactElement {
  const { t } = useTranslation(['analysis', 'common']);
  const { permissions } = useServices();
  const navigator = useNavigator();
  const blocker = useAppSelector(selectAnalysisBlocker);
  const { deniedSources, failedSource, pickPhoto } = usePhotoSource(onPicked);
  const deniedSource = SOURCES.find(({ source }) => deniedSources.includes(source))?.source;
  const allowedSources = SOURCES.filter(({ source }) => !deniedSources.includes(source));

  return (
    <ScrollScreen
      header={<ScreenHeader title={t('capture.title')} dismissal="close" />}
      footer={
        <Column fill gap="sm">
          {allowedSources.map(({ source, icon }, index) => (
            <Button
              key={source}
              icon={icon}
              variant={index === 0 ? 'primary' : 'secondary'}
              label={t(`capture.sources.${source}`)}
              onPress={() => pickPhoto(source)}
            />
          ))}
          {deniedSource === 'camera' && (
            <Button
              icon="pencil-outline"
              variant="secondary"
              label={t('actions.enterManually')}
              onPress={() => navigator.replace('ManualEntry', target)}
            />
          )}
        </Column>
      }
    >
      {failedSource && (
        <Banner
          tint="danger"
          title={t(`capture.failed.${failedSource}.title`)}
          message={t(`capture.failed.${failedSource}.message`)}
        />
      )}
      {blocker === 'offline' && (
        <Banner
          icon="cloud-off-outline"
          title={t('common:errors.needsConnection')}
          message={t('capture.offline')}
        />
      )}
      {deniedSource ? (
        <EmptyState
          illustration={deniedSource === 'camera' ? 'camera' : 'framed-picture'}
          tint="warning"
          title={t(`capture.denied.${deniedSource}.title`)}
          message={t(`capture.denied.${deniedSource}.message`)}
        >
          {deniedSource === 'camera' && (
            <Button
              variant="text"
              label={t('common:actions.openSettings')}
              onPress={permissions.openSettings}
            />
          )}
        </EmptyState>
      ) : (
        <PhotoTips />
      )}
      {blocker === 'daily_limit' && (
        <LimitSheet limit={blocker} target={target} onClose={() => navigator.goBack()} />
      )}
    </ScrollScreen>
  );
}
