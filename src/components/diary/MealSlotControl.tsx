import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MEAL_SLOTS, type MealSlot } from '../../domain/diary/mealSlot';
import { SegmentedControl } from '../common/SegmentedControl';

interface MealSlotControlProps {
  slot: MealSlot;
  onChange: (slot: MealSlot) => void;
}

export function MealSlotControl({ slot, onChange }: MealSlotControlProps): ReactElement {
  const { t } = useTranslation(['diary', 'common']);
  return (
    <SegmentedControl
      label={t('entry.meal')}
      options={MEAL_SLOTS.map(value => ({ value, label: t(`common:slots.${value}`) }))}
      value={slot}
      onChange={onChange}
    />
  );
}
