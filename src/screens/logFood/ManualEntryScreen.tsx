import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AllergenBanner } from '../../components/allergens/AllergenBanner';
import { ManualBarcodeBanner } from '../../components/barcode/ManualBarcodeBanner';
import { Button } from '../../components/common/Button';
import { Column } from '../../components/common/Layout';
import { ScrollScreen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { FastConflictNotice } from '../../components/fasts/FastConflictNotice';
import { ManualAllergenField } from '../../components/logFood/ManualAllergenField';
import { ManualIdentityFields } from '../../components/logFood/ManualIdentityFields';
import { ManualLogOptions } from '../../components/logFood/ManualLogOptions';
import { ManualNutrientFields } from '../../components/logFood/ManualNutrientFields';
import { OtherDateBadge } from '../../components/logFood/OtherDateBadge';
import { useMealSlot } from '../../hooks/food/useMealSlot';
import { useManualEntry } from '../../hooks/logFood/useManualEntry';
import { useRouteParams } from '../../hooks/useNavigator';

export function ManualEntryScreen(): ReactElement {
  const { t } = useTranslation(['logFood', 'common']);
  const params = useRouteParams<'ManualEntry'>();
  const [slot, setSlot] = useMealSlot(params.slot);
  const { form, previewItems, allergenCheck, discardDialog, submitForm } = useManualEntry(
    params,
    slot,
  );
  const isEditing = params.customFoodId !== undefined;
  return (
    <ScrollScreen
      header={
        <ScreenHeader
          dismissal="close"
          title={t(isEditing ? 'manual.editTitle' : 'manual.title')}
        />
      }
      footer={
        // Both together would leave no room for the form above the keyboard of a small phone.
        allergenCheck.isBlocking ? (
          <Column fill>
            <AllergenBanner isSingleFood check={allergenCheck} />
          </Column>
        ) : (
          <Button
            fill
            label={isEditing ? t('common:actions.save') : t(`addTo.${slot}`)}
            onPress={submitForm}
          />
        )
      }
    >
      {!isEditing && <OtherDateBadge date={params.date} />}
      <ManualBarcodeBanner {...params} />
      <ManualIdentityFields form={form} />
      {!isEditing && <FastConflictNotice items={previewItems} date={params.date} />}
      <ManualNutrientFields form={form} />
      <ManualAllergenField form={form} />
      {!allergenCheck.isBlocking && <AllergenBanner isSingleFood check={allergenCheck} />}
      {!isEditing && <ManualLogOptions form={form} slot={slot} onSlotChange={setSlot} />}
      {discardDialog}
    </ScrollScreen>
  );
}
