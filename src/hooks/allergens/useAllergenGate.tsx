import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AllergenWarningBanner } from '../../components/allergens/AllergenWarningBanner';
import { ConfirmationDialog } from '../../components/common/ConfirmationDialog';
import {
  findAllergenWarnings,
  type AllergenWarning,
} from '../../domain/allergens/allergenWarnings';
import type { FoodItem } from '../../domain/food/foodItem';
import { selectAllergyProfiles } from '../../store/allergens/allergenSelectors';
import { useAppSelector } from '../useAppStore';

interface AllergenGate {
  /** Runs `action` and returns its result, or asks first when `items` trigger a warning. */
  runAfterAllergenCheck: (items: readonly FoodItem[], action: () => unknown) => unknown;
  /** Render this element inside the screen or the sheet. */
  allergenDialog: ReactElement | undefined;
}

interface BlockedAction {
  warnings: AllergenWarning[];
  action: () => unknown;
}

export function useAllergenGate(): AllergenGate {
  const { t } = useTranslation('allergens');
  const people = useAppSelector(selectAllergyProfiles);
  const [blockedAction, setBlockedAction] = useState<BlockedAction>();

  function confirmAction({ action }: BlockedAction): unknown {
    setBlockedAction(undefined);
    return action();
  }

  return {
    runAfterAllergenCheck(items, action) {
      const warnings = findAllergenWarnings(items, people);
      return warnings.length === 0 ? action() : setBlockedAction({ warnings, action });
    },
    allergenDialog: blockedAction && (
      <ConfirmationDialog
        title={t('dialog.title')}
        message={t('dialog.message')}
        onCancel={() => setBlockedAction(undefined)}
        confirmButton={{
          label: t('dialog.confirm'),
          variant: 'danger',
          onPress: () => confirmAction(blockedAction),
        }}
      >
        <AllergenWarningBanner warnings={blockedAction.warnings} />
      </ConfirmationDialog>
    ),
  };
}
