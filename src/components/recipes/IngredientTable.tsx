import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/layout';
import type { IngredientText } from '../../domain/plan/scaledIngredients';
import { formatFractions } from '../../domain/recipeImport/recipeDraft';
import { AppText } from '../common/AppText';
import { Row } from '../common/Layout';
import { ListCard } from '../common/ListCard';

/** Shows each ingredient's amount in one column and its name in another. */
export function IngredientTable({
  ingredients,
}: {
  ingredients: readonly IngredientText[];
}): ReactElement {
  return (
    <ListCard>
      {ingredients.map(({ measure, name }, index) => (
        <Row key={index} accessible gap="md" align="flex-start" style={styles.row}>
          <AppText weight="semibold" tone="action" style={styles.measure}>
            {formatFractions(measure)}
          </AppText>
          <AppText fill>{name}</AppText>
        </Row>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { padding: SPACING.md },
  measure: { width: '30%' },
});
