import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SPACING } from '../../constants/layout';
import type { Estimate } from '../../domain/analysis/photoEntry';
import { sumItemNutrients } from '../../domain/food/foodItem';
import { MACRO_KEYS } from '../../domain/nutrition/nutrients';
import { usePortionText } from '../../hooks/food/usePortionText';
import { useFormatters } from '../../hooks/useFormatters';
import { createStylesHook } from '../../hooks/useTheme';
import { AllergenLabel } from '../allergens/AllergenLabel';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Column, Row } from '../common/Layout';

interface EstimateColumnProps {
  estimate: Estimate;
  isSelected: boolean;
  width: number;
  onSelect: () => void;
}

function FigureRow({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Row accessible justify="space-between" wrap>
      <AppText variant="caption" tone="textMuted">
        {label}
      </AppText>
      <AppText variant="caption" weight="semibold">
        {value}
      </AppText>
    </Row>
  );
}

export function EstimateColumn({
  estimate: { position, items, confidence, isEdited },
  isSelected,
  width,
  onSelect,
}: EstimateColumnProps): ReactElement {
  const { t } = useTranslation(['analysis', 'common']);
  const { formatKcal, formatNutrient, formatPercent } = useFormatters();
  const getPortionText = usePortionText();
  const styles = useStyles();
  const totals = sumItemNutrients(items);
  return (
    <Card gap="sm" style={[styles.column, { width }, isSelected && styles.selected]}>
      <Column>
        <AppText role="heading" variant="caption" weight="bold" tone="action">
          {t('result.estimate', { position })}
          {isEdited && ` · ${t('confidence.edited')}`}
        </AppText>
        <AppText variant="heading">{formatKcal(totals.kcal)}</AppText>
      </Column>
      <Column gap="xs">
        {MACRO_KEYS.map(key => (
          <FigureRow
            key={key}
            label={t(`common:nutrients.${key}`)}
            value={formatNutrient(key, totals[key])}
          />
        ))}
        <FigureRow label={t('comparison.confidence')} value={formatPercent(confidence)} />
      </Column>
      <Column gap="sm" style={styles.items}>
        {items.map((item, index) => (
          <Column key={index} accessible>
            <AppText variant="caption" weight="semibold">
              {item.name}
            </AppText>
            <AppText variant="caption" tone="textMuted">
              {getPortionText(item)}
              <AllergenLabel items={[item]} />
            </AppText>
          </Column>
        ))}
      </Column>
      <Button
        size="small"
        variant={isSelected ? 'primary' : 'secondary'}
        icon={isSelected ? 'check' : undefined}
        label={t(isSelected ? 'comparison.selected' : 'comparison.use')}
        aria-label={t('comparison.useLabel', { position })}
        aria-selected={isSelected}
        onPress={onSelect}
      />
    </Card>
  );
}

const useStyles = createStylesHook(colors => ({
  column: { padding: SPACING.md },
  selected: { borderColor: colors.action },
  items: { flexGrow: 1, paddingTop: SPACING.sm, borderTopWidth: 1, borderTopColor: colors.border },
}));
