import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/layout';
import { formatIngredientLine, type DraftIngredient } from '../../domain/recipeImport/recipeDraft';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Column, Row } from '../common/Layout';
import { IconTile } from '../common/Tile';

interface UnmatchedIngredientRowProps {
  ingredient: DraftIngredient;
  onFind: () => void;
  onLeaveOut: () => void;
  onRemove: () => void;
}

export function UnmatchedIngredientRow({
  ingredient,
  onFind,
  onLeaveOut,
  onRemove,
}: UnmatchedIngredientRowProps): ReactElement {
  const { t } = useTranslation('recipeImport');
  const line = formatIngredientLine(ingredient);
  const isLeftOut = ingredient.status === 'leftOut';
  const dismissal = isLeftOut ? 'remove' : 'leaveOut';
  return (
    <Column gap="sm" style={styles.row}>
      <Row gap="md">
        <IconTile name={isLeftOut ? 'minus-circle-outline' : 'help'} tint="warning" />
        <AppText fill variant="label" numberOfLines={4}>
          {line}
        </AppText>
      </Row>
      <Row gap="sm" wrap>
        <Button
          fill
          size="small"
          variant="secondary"
          icon="magnify"
          label={t('result.find')}
          aria-label={t('result.findLabel', { line })}
          onPress={onFind}
        />
        <Button
          fill
          size="small"
          variant="outline"
          label={t(`result.${dismissal}`)}
          aria-label={t(`result.${dismissal}Label`, { line })}
          onPress={isLeftOut ? onRemove : onLeaveOut}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ row: { padding: SPACING.md } });
