import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { MealSlot } from '../../domain/diary/mealSlot';
import type { ManualFoodForm } from '../../hooks/logFood/useManualFoodForm';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { SwitchRow } from '../common/SwitchRow';
import { MealSlotPicker } from '../food/MealSlotPicker';

interface ManualLogOptionsProps {
  form: ManualFoodForm;
  slot: MealSlot;
  onSlotChange: (slot: MealSlot) => void;
}

export function ManualLogOptions({
  form,
  slot,
  onSlotChange,
}: ManualLogOptionsProps): ReactElement {
  const { t } = useTranslation('logFood');
  const { value, onChange } = useController({ control: form.control, name: 'shouldKeep' }).field;
  return (
    <ListCard>
      <ListRow
        title={t('slotPicker.name')}
        trailing={<MealSlotPicker slot={slot} onChange={onSlotChange} />}
      />
      <SwitchRow
        title={t('manual.keep')}
        subtitle={t('manual.keepHint')}
        isOn={value}
        onChange={onChange}
      />
    </ListCard>
  );
}
