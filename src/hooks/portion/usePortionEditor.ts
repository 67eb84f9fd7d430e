import { useState } from 'react';

import { getFood } from '../../domain/catalog/catalog';
import type { FoodItem, Measure } from '../../domain/food/foodItem';
import {
  applyPortionAmount,
  getItemAmount,
  getMaxQuantity,
  listPortionUnits,
  MIN_QUANTITY,
  type PortionUnit,
} from '../../domain/portion/portionAmount';
import { selectProfile } from '../../store/profile/profileSlice';
import { useAppSelector } from '../useAppStore';
import { useFieldSchemas } from '../useFieldSchemas';
import { useFormatters } from '../useFormatters';

interface AmountInput {
  text: string;
  unit: PortionUnit;
  /** Whether the user typed `text` after the last change of unit. */
  isTyped?: boolean;
  error?: string;
}

export interface PortionEditorState extends AmountInput {
  units: PortionUnit[];
  /** The last valid quantity. */
  quantity: number;
  /** The item at the last valid amount. */
  currentItem: FoodItem;
  setText: (text: string) => void;
  setQuantity: (quantity: number) => void;
  selectUnit: (unit: PortionUnit) => void;
}

function findCatalogMeasures({ foodId }: FoodItem): readonly Measure[] {
  return foodId === undefined ? [] : (getFood(foodId)?.measures ?? []);
}

/** `onChange` receives the rescaled `initialItem`, or undefined while the amount is invalid. */
export function usePortionEditor(
  initialItem: FoodItem,
  measures: readonly Measure[] | undefined,
  onChange: (item: FoodItem | undefined) => void,
): PortionEditorState {
  const { buildNumberField } = useFieldSchemas();
  const { formatInputNumber } = useFormatters();
  const unitSystem = useAppSelector(state => selectProfile(state).units);
  const [item] = useState(initialItem);
  const [amount, setAmount] = useState(() => getItemAmount(item, unitSystem));
  const [input, setInput] = useState<AmountInput>({
    text: formatInputNumber(amount.quantity),
    unit: amount.unit,
  });

  function applyInput({ text, unit, isTyped }: AmountInput): void {
    const rules = { min: MIN_QUANTITY, max: getMaxQuantity(item, unit), unit: unit.label };
    const result = buildNumberField(rules).safeParse(text);
    setInput({ text, unit, isTyped, error: result.error?.issues[0]?.message });
    if (result.success) {
      const nextAmount = { quantity: result.data, unit };
      setAmount(nextAmount);
      onChange(applyPortionAmount(item, nextAmount));
    } else {
      onChange(undefined);
    }
  }

  /** A number that was just typed applies to `unit`. Otherwise a standard unit converts and a measure starts at 1. */
  function selectUnit(unit: PortionUnit): void {
    if (unit.label === input.unit.label) {
      return;
    }
    const quantity =
      unit.kind === 'standard' ? (amount.quantity * amount.unit.scaleFactor) / unit.scaleFactor : 1;
    applyInput({ text: input.isTyped ? input.text : formatInputNumber(quantity), unit });
  }

  return {
    ...input,
    units: listPortionUnits(item, measures ?? findCatalogMeasures(item)),
    quantity: amount.quantity,
    currentItem: applyPortionAmount(item, amount),
    setText: text => applyInput({ text, unit: input.unit, isTyped: text !== '' }),
    setQuantity: quantity => applyInput({ text: formatInputNumber(quantity), unit: input.unit }),
    selectUnit,
  };
}
