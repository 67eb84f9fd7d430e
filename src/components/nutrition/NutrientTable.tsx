import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/layout';
import type { ColorToken } from '../../constants/themes';
import { sumItemNutrients, type FoodItem } from '../../domain/food/foodItem';
import { calculateDailyValueRatio } from '../../domain/nutrition/dailyValues';
import {
  getNutrientAmount,
  LABEL_NUTRIENT_KEYS,
  MICRO_KEYS,
  type NutrientKey,
  type Nutrients,
} from '../../domain/nutrition/nutrients';
import { useFormatters } from '../../hooks/useFormatters';
import { AppText } from '../common/AppText';
import { Column, Row } from '../common/Layout';
import { ListCard } from '../common/ListCard';
import { ProgressBar } from '../common/ProgressBar';

const NUTRIENT_KEYS = [...LABEL_NUTRIENT_KEYS, ...MICRO_KEYS];

/** Macros keep their colours, and the nutrients whose Daily Value is a limit are neutral. */
const BAR_TONES: Partial<Record<NutrientKey, ColorToken>> = {
  proteinG: 'protein',
  carbsG: 'carbs',
  fatG: 'fat',
  sodiumMg: 'outline',
  saturatedFatG: 'outline',
  cholesterolMg: 'outline',
};

interface NutrientRowProps {
  nutrientKey: NutrientKey;
  totals: Nutrients;
  isPartial: boolean;
}

function NutrientRow({ nutrientKey, totals, isPartial }: NutrientRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatNutrient, formatPercent } = useFormatters();
  const amount = formatNutrient(nutrientKey, getNutrientAmount(totals, nutrientKey));
  const ratio = calculateDailyValueRatio(totals, nutrientKey);
  return (
    <Column accessible gap="xs" style={styles.row}>
      <Row gap="sm">
        <AppText fill>{t(`nutrients.${nutrientKey}`)}</AppText>
        <AppText variant="label" align="right">
          {isPartial && (
            <AppText variant="caption" tone="textMuted">
              {t('nutrientTable.atLeast')}{' '}
            </AppText>
          )}
          {amount}
        </AppText>
        <AppText variant="caption" tone="textMuted" align="right" style={styles.percent}>
          {ratio !== undefined && formatPercent(ratio)}
        </AppText>
      </Row>
      {ratio !== undefined && <ProgressBar progress={ratio} tone={BAR_TONES[nutrientKey]} />}
    </Column>
  );
}

/** The nutrients of `items` against the Daily Values. */
export function NutrientTable({ items }: { items: readonly FoodItem[] }): ReactElement {
  const { t } = useTranslation();
  const totals = sumItemNutrients(items);
  const knownKeys = NUTRIENT_KEYS.filter(key => getNutrientAmount(totals, key) !== undefined);
  const unknownKeys = NUTRIENT_KEYS.filter(key => !knownKeys.includes(key));
  const partialKeys = knownKeys.filter(key =>
    items.some(item => getNutrientAmount(item.nutrients, key) === undefined),
  );
  return (
    <Column gap="sm">
      <ListCard>
        {knownKeys.map(key => (
          <NutrientRow
            key={key}
            nutrientKey={key}
            totals={totals}
            isPartial={partialKeys.includes(key)}
          />
        ))}
        {unknownKeys.length > 0 && (
          <Column accessible style={styles.row}>
            <AppText>{t('unknown')}</AppText>
            <AppText variant="caption" tone="textMuted">
              {unknownKeys.map(key => t(`nutrients.${key}`)).join(', ')}
            </AppText>
          </Column>
        )}
      </ListCard>
      {knownKeys.length > 0 && (
        <AppText variant="caption" tone="textMuted">
          {t('nutrientTable.dailyValueNote')}{' '}
          {partialKeys.length > 0 && t('nutrientTable.partialNote')}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.md, paddingVertical: 10 },
  percent: { minWidth: 40, flexShrink: 0 },
});
