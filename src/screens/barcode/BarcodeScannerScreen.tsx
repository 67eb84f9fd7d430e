import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CameraProblemState } from '../../components/barcode/CameraProblemState';
import { LookupFailureView } from '../../components/barcode/LookupFailureView';
import { LookupProgressView } from '../../components/barcode/LookupProgressView';
import { ScannerHeader } from '../../components/barcode/ScannerHeader';
import { TypedCodeSheet } from '../../components/barcode/TypedCodeSheet';
import { Viewfinder } from '../../components/barcode/Viewfinder';
import { Button } from '../../components/common/Button';
import { Screen } from '../../components/common/Screen';
import { BottleSizeSheet } from '../../components/products/BottleSizeSheet';
import { useBarcodeLookup } from '../../hooks/barcode/useBarcodeLookup';
import { useCameraAccess } from '../../hooks/barcode/useCameraAccess';
import { useScanFilter } from '../../hooks/barcode/useScanFilter';
import { useNavigator, useRouteParams } from '../../hooks/useNavigator';

export function BarcodeScannerScreen(): ReactElement {
  const { t } = useTranslation('barcode');
  const navigator = useNavigator();
  const target = useRouteParams<'BarcodeScanner'>();
  const camera = useCameraAccess();
  const lookup = useBarcodeLookup(target);
  const { state, startLookup, resetLookup } = lookup;
  const isScanning = useIsFocused() && state.status === 'idle';
  const handleCode = useScanFilter(isScanning, startLookup);

  if (state.status === 'loading') {
    return <LookupProgressView code={state.barcode.digits} onCancel={resetLookup} />;
  }
  if (state.status === 'failed') {
    return <LookupFailureView {...state} lookup={lookup} target={target} />;
  }
  return (
    <Screen
      header={<ScannerHeader />}
      footer={
        <Button
          fill
          variant="secondary"
          icon="dialpad"
          label={t('scanner.typeCode')}
          onPress={lookup.startTyping}
        />
      }
    >
      {camera.status === 'denied' || camera.status === 'unavailable' ? (
        <CameraProblemState problem={camera.status} target={target} onRetry={camera.retryCamera} />
      ) : (
        <Viewfinder
          camera={camera}
          date={target.date}
          isActive={isScanning}
          onCodeScanned={handleCode}
        />
      )}
      {state.status === 'typing' && <TypedCodeSheet onSubmit={startLookup} onClose={resetLookup} />}
      {state.status === 'needsBottleSize' && (
        <BottleSizeSheet
          bottle={state.bottle}
          date={target.date}
          onLogged={params => navigator.navigate('ScannedWater', params)}
          onClose={resetLookup}
        />
      )}
    </Screen>
  );
}
