import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { sumItemNutrients } from '../../domain/food/foodItem';
import { compareSlots } from '../../domain/plan/plannedMeal';
import type { TemplateMeal } from '../../domain/plan/prepTemplate';
import { useAppSelector } from '../../hooks/useAppStore';
import { useFormatters } from '../../hooks/useFormatters';
import { selectTemplateItems } from '../../store/plan/mealSelectors';
import { Button } from '../common/Button';
import { FieldError } from '../common/FieldError';
import { Section } from '../common/Section';

import { TemplateMealCard } from './TemplateMealCard';
import { TemplateMealPicker } from './TemplateMealPicker';

interface TemplateMealListProps {
  meals: readonly TemplateMeal[];
  error: string | undefined;
  onChange: (meals: TemplateMeal[]) => void;
}

export function TemplateMealList({ meals, error, onChange }: TemplateMealListProps): ReactElement {
  const { t } = useTranslation('plan');
  const { formatKcal } = useFormatters();
  const [isPicking, setIsPicking] = useState(false);
  const items = useAppSelector(state => selectTemplateItems(state, meals));

  function addMeal(meal: TemplateMeal): void {
    onChange([...meals, meal].sort(compareSlots));
    setIsPicking(false);
  }

  return (
    <Section
      title={t('templates.meals')}
      detail={items.length > 0 ? formatKcal(sumItemNutrients(items).kcal) : undefined}
    >
      {meals.map((meal, index) => (
        <TemplateMealCard
          key={index}
          meal={meal}
          onServingsChange={servings =>
            onChange(meals.map(other => (other === meal ? { ...meal, servings } : other)))
          }
          onRemove={() => onChange(meals.filter(other => other !== meal))}
        />
      ))}
      <Button
        variant="secondary"
        icon="plus"
        label={t('actions.addMeal')}
        onPress={() => setIsPicking(true)}
      />
      <FieldError message={error} />
      {isPicking && (
        <TemplateMealPicker meals={meals} onSelect={addMeal} onClose={() => setIsPicking(false)} />
      )}
    </Section>
  );
}
