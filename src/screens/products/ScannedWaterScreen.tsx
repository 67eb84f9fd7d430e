import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/common/Button';
import { Column } from '../../components/common/Layout';
import { ScrollScreen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { ScannedWaterActions } from '../../components/products/ScannedWaterActions';
import { ScannedWaterSummary } from '../../components/products/ScannedWaterSummary';
import { useScannedWater } from '../../hooks/products/useScannedWater';
import { useNavigator, useRouteParams } from '../../hooks/useNavigator';

export function ScannedWaterScreen(): ReactElement {
  const { t } = useTranslation(['barcode', 'common']);
  const navigator = useNavigator();
  const params = useRouteParams<'ScannedWater'>();
  const water = useScannedWater(params);
  const closeScanner = (): void => navigator.popToTop();
  return (
    <ScrollScreen
      header={<ScreenHeader dismissal="close" title={t('water.title')} onDismiss={closeScanner} />}
      footer={
        <>
          <Button
            fill
            variant="secondary"
            label={t('scanner.scanAnother')}
            onPress={() => navigator.goBack()}
          />
          <Button fill label={t('common:actions.done')} onPress={closeScanner} />
        </>
      }
    >
      <Column gap="xl" style={styles.content}>
        <ScannedWaterSummary
          bottle={params.bottle}
          date={params.entry.date}
          loggedMl={water.loggedMl}
        />
        <ScannedWaterActions water={water} />
      </Column>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ content: { marginVertical: 'auto' } });
