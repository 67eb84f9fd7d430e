import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { IllustrationName } from '../../data/illustrationNames';
import { MEAL_SLOTS, type MealSlot } from '../../domain/diary/mealSlot';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { Column } from '../common/Layout';
import { OptionCard } from '../common/OptionCard';

const SLOT_ILLUSTRATIONS: Record<MealSlot, IllustrationName> = {
  breakfast: 'cooking',
  lunch: 'sandwich',
  dinner: 'pot-of-food',
  snack: 'red-apple',
};

interface MealSlotPickerProps {
  slot: MealSlot;
  onChange: (slot: MealSlot) => unknown;
}

export function MealSlotPicker({ slot, onChange }: MealSlotPickerProps): ReactElement {
  const { t } = useTranslation(['logFood', 'common']);
  const [isOpen, setIsOpen] = useState(false);
  const slotName = t(`common:slots.${slot}`);
  return (
    <>
      <Button
        size="small"
        variant="outline"
        icon="chevron-down"
        label={slotName}
        aria-label={t('slotPicker.label', { slot: slotName })}
        onPress={() => setIsOpen(true)}
        style={styles.pill}
      />
      {isOpen && (
        <BottomSheet title={t('slotPicker.title')} onClose={() => setIsOpen(false)}>
          <Column role="radiogroup" aria-label={t('slotPicker.title')} gap="sm">
            {MEAL_SLOTS.map(option => (
              <OptionCard
                key={option}
                title={t(`common:slots.${option}`)}
                illustration={SLOT_ILLUSTRATIONS[option]}
                isSelected={option === slot}
                onPress={() => {
                  setIsOpen(false);
                  return onChange(option);
                }}
              />
            ))}
          </Column>
        </BottomSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ pill: { flexDirection: 'row-reverse' } });
