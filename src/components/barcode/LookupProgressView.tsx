import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { SummaryCard } from '../common/Card';
import { Column, Row } from '../common/Layout';
import { ScrollScreen } from '../common/Screen';
import { Skeleton, SkeletonList } from '../common/Skeleton';
import { SUMMARY_TILE_SIZE } from '../food/FoodTile';

import { ScannerHeader } from './ScannerHeader';

interface LookupProgressViewProps {
  code: string;
  onCancel: () => void;
}

export function LookupProgressView({ code, onCancel }: LookupProgressViewProps): ReactElement {
  const { t } = useTranslation(['barcode', 'common']);
  const message = t('scanner.lookingUp', { code });
  useAnnouncement(message);
  return (
    <ScrollScreen
      header={<ScannerHeader />}
      footer={
        <Button fill variant="outline" label={t('common:actions.cancel')} onPress={onCancel} />
      }
    >
      <SummaryCard>
        <Row gap="md">
          <Skeleton width={SUMMARY_TILE_SIZE} height={SUMMARY_TILE_SIZE} tone="summaryTrack" />
          <Column fill gap="sm">
            <AppText variant="caption" tone="onSummary">
              {message}
            </AppText>
            <Skeleton width="50%" height={24} tone="summaryTrack" />
            <Skeleton width="85%" height={12} tone="summaryTrack" />
          </Column>
        </Row>
      </SummaryCard>
      <SkeletonList rowCount={3} />
    </ScrollScreen>
  );
}
