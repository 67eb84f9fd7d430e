import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TemplateMeal } from '../../domain/plan/prepTemplate';
import { useMealRecipe } from '../../hooks/plan/useMealRecipe';
import { useFormatters } from '../../hooks/useFormatters';
import { IconButton } from '../common/IconButton';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { IllustrationTile } from '../common/Tile';
import { RestrictionLabels } from '../recipes/RestrictionLabels';
import { ServingsStepper } from '../recipes/ServingsStepper';

interface TemplateMealCardProps {
  meal: TemplateMeal;
  onServingsChange: (servings: number) => void;
  onRemove: () => void;
}

export function TemplateMealCard({
  meal,
  onServingsChange,
  onRemove,
}: TemplateMealCardProps): ReactElement {
  const { t } = useTranslation(['plan', 'common']);
  const { formatKcal } = useFormatters();
  const { items, title, illustration } = useMealRecipe(meal);
  const kcalTexts = items.map(item => formatKcal(item.nutrients.kcal));
  return (
    <ListCard>
      <ListRow
        title={title}
        leading={<IllustrationTile name={illustration} />}
        subtitle={
          <>
            {[t(`common:slots.${meal.slot}`), ...kcalTexts].join(' · ')}
            <RestrictionLabels items={items} />
          </>
        }
        trailing={
          <IconButton
            icon="close"
            tone="textMuted"
            label={t('templates.removeMeal', { name: title })}
            onPress={onRemove}
          />
        }
      />
      <ListRow
        title={t('templates.yourServings')}
        titleTone="textMuted"
        trailing={
          <ServingsStepper
            label={t('templates.portionOf', { name: title })}
            value={meal.servings}
            onChange={onServingsChange}
          />
        }
      />
    </ListCard>
  );
}
