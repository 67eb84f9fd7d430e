import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/layout';
import { parseIngredientLine } from '../../domain/ingredients/parseLine';
import { formatFractions } from '../../domain/recipeImport/recipeDraft';
import { AppText } from '../common/AppText';
import { Row } from '../common/Layout';
import { ListCard } from '../common/ListCard';

/** Shows each line as it was read: the amount in one column and the name in another. */
export const IngredientLineList = memo(function IngredientLineList({
  lines,
}: {
  lines: string[];
}): ReactElement {
  return (
    <ListCard>
      {lines.map(parseIngredientLine).map(({ measure, name }, index) => (
        <Row key={index} accessible gap="md" align="flex-start" style={styles.row}>
          <AppText weight="semibold" tone="action" style={styles.measure}>
            {formatFractions(measure)}
          </AppText>
          <AppText fill>{name}</AppText>
        </Row>
      ))}
    </ListCard>
  );
});

const styles = StyleSheet.create({
  row: { padding: SPACING.md },
  measure: { width: '30%' },
});
