import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/layout';
import { isUpperLimit, type NutrientIntake } from '../../domain/insights/micronutrients';
import { FULL_COVERAGE_RATIO } from '../../domain/insights/nutrientTotal';
import { useFormatters } from '../../hooks/useFormatters';
import { Column, Row } from '../common/Layout';

import { IntakeMeter } from './IntakeMeter';
import { Note } from './Note';
import { SuggestedFoodList } from './SuggestedFoodList';

export function IntakeRow({ intake }: { intake: NutrientIntake }): ReactElement {
  const { t } = useTranslation('insights');
  const { formatNutrient, formatPercent } = useFormatters();
  const { key, amount, referenceAmount, coverageRatio, status } = intake;
  const amountText = t(isUpperLimit(key) ? 'nutrients.amountOfLimit' : 'nutrients.amount', {
    amount: formatNutrient(key, amount),
    reference: formatNutrient(key, referenceAmount),
  });
  const isPartlyKnown = amount !== undefined && coverageRatio < FULL_COVERAGE_RATIO;
  return (
    <Column gap="md" style={styles.row}>
      <IntakeMeter intake={intake}>
        <Row justify="space-between" wrap style={styles.details}>
          <Note>{amount === undefined ? t('nutrients.unknownAmount') : amountText}</Note>
          {(isPartlyKnown || status === 'low') && (
            <Note>{t('nutrients.coverage', { coverage: formatPercent(coverageRatio) })}</Note>
          )}
        </Row>
      </IntakeMeter>
      {status === 'low' && <SuggestedFoodList intake={intake} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { padding: SPACING.md },
  details: { columnGap: SPACING.md },
});
