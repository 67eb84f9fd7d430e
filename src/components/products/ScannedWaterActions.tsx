import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScannedWater } from '../../hooks/products/useScannedWater';
import { useFormatters } from '../../hooks/useFormatters';
import { Button } from '../common/Button';
import { Column, Row } from '../common/Layout';
import { WaterAmountSheet } from '../water/WaterAmountSheet';

export function ScannedWaterActions({ water }: { water: ScannedWater }): ReactElement {
  const { t } = useTranslation(['barcode', 'common', 'water']);
  const { formatVolume } = useFormatters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function confirmAmount(ml: number): Promise<void> {
    await water.changeAmount(ml);
    setIsSheetOpen(false);
  }

  return (
    <Column align="center" gap="sm">
      <Row justify="center" gap="sm" wrap>
        <Button
          size="small"
          variant="outline"
          icon="pencil-outline"
          label={t('water:editTitle')}
          onPress={() => setIsSheetOpen(true)}
        />
        <Button
          size="small"
          variant="outline"
          icon="undo"
          label={t('common:actions.undo')}
          onPress={water.undoEntry}
        />
      </Row>
      {!water.isUsualAmount && (
        <Button
          size="small"
          variant="water"
          icon="bookmark-outline"
          label={t('water.remember', { amount: formatVolume(water.loggedMl) })}
          onPress={water.saveUsualAmount}
        />
      )}
      <Button
        size="small"
        variant="text"
        label={t('water.notWater')}
        onPress={water.replaceWithFood}
      />
      {isSheetOpen && (
        <WaterAmountSheet
          title={t('water:editTitle')}
          initialMl={water.loggedMl}
          onConfirm={confirmAmount}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Column>
  );
}
