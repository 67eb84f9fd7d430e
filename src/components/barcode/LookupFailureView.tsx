import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IllustrationName } from '../../data/illustrationNames';
import type { ValidBarcode } from '../../domain/barcode/barcode';
import type { LogTarget } from '../../domain/diary/entryLocation';
import type { BarcodeLookup, LookupFailure } from '../../hooks/barcode/useBarcodeLookup';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useNavigator } from '../../hooks/useNavigator';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { ScrollScreen } from '../common/Screen';

import { ScannerHeader } from './ScannerHeader';

const FAILURE_ILLUSTRATIONS: Record<LookupFailure, IllustrationName> = {
  offline: 'satellite-antenna',
  rateLimited: 'hourglass-not-done',
  failed: 'thinking-face',
};

interface LookupFailureViewProps {
  failure: LookupFailure;
  barcode: ValidBarcode;
  lookup: BarcodeLookup;
  target: LogTarget;
}

export function LookupFailureView({
  failure,
  barcode,
  lookup,
  target,
}: LookupFailureViewProps): ReactElement {
  const { t } = useTranslation(['barcode', 'common']);
  const navigator = useNavigator();
  const title = t(`failure.${failure}.title`);
  useAnnouncement(title);

  // Without the reset, a reconnection would open the product over the form.
  function openManualEntry(): void {
    lookup.resetLookup();
    navigator.navigate('ManualEntry', { ...target, barcode: barcode.digits });
  }

  return (
    <ScrollScreen
      header={<ScannerHeader />}
      footer={
        <Button
          fill
          variant="secondary"
          icon="barcode-scan"
          label={t('scanner.scanAnother')}
          onPress={lookup.resetLookup}
        />
      }
    >
      <EmptyState
        illustration={FAILURE_ILLUSTRATIONS[failure]}
        tint="warning"
        title={title}
        message={t(`failure.${failure}.message`)}
      >
        <Button
          icon="refresh"
          label={t('common:actions.retry')}
          onPress={() => lookup.startLookup(barcode)}
        />
        <Button
          variant="outline"
          icon="pencil-outline"
          label={t('scanner.manual')}
          onPress={openManualEntry}
        />
      </EmptyState>
    </ScrollScreen>
  );
}
