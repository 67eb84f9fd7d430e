import { nanoid } from '@reduxjs/toolkit';
import { useState, type ReactElement } from 'react';

import { GrocerySheet } from '../../components/shopping/GrocerySheet';
import { OwnItemSheet } from '../../components/shopping/OwnItemSheet';
import type { LocalDate } from '../../domain/common/dates';
import { buildEmptyItem } from '../../domain/shopping/shoppingItem';
import type { ShoppingRow } from '../../domain/shopping/shoppingList';

interface ItemEditor {
  startAdding: () => void;
  startEditing: (row: ShoppingRow) => void;
  /** Render this element inside the screen. */
  sheet: ReactElement | undefined;
}

export function useItemEditor(weekStart: LocalDate): ItemEditor {
  const [row, setRow] = useState<ShoppingRow>();
  const closeSheet = (): void => setRow(undefined);
  return {
    startAdding: () => setRow({ item: buildEmptyItem(nanoid(), weekStart) }),
    startEditing: setRow,
    sheet: row?.line ? (
      <GrocerySheet item={row.item} line={row.line} onClose={closeSheet} />
    ) : (
      row && <OwnItemSheet item={row.item} onClose={closeSheet} />
    ),
  };
}
