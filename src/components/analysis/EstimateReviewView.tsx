import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import type { FoodEntry } from '../../domain/diary/foodEntry';
import { sumItemNutrients } from '../../domain/food/foodItem';
import { useEstimateReview } from '../../hooks/analysis/useEstimateReview';
import { useReanalysis } from '../../hooks/analysis/useReanalysis';
import { AllergenBanner } from '../allergens/AllergenBanner';
import { Button } from '../common/Button';
import { ScrollScreen } from '../common/Screen';
import { SkeletonList } from '../common/Skeleton';
import { EditableItemList } from '../food/EditableItemList';
import { EntryThumbnail } from '../nutrition/EntryThumbnail';
import { MealSummaryCard } from '../nutrition/MealSummaryCard';

import { BlockerSheet } from './BlockerSheet';
import { ComparisonSheet } from './ComparisonSheet';
import { ConfidenceBadge } from './ConfidenceBadge';
import { EstimateNutrients } from './EstimateNutrients';
import { EstimateSwitcher } from './EstimateSwitcher';
import { MealAssessment } from './MealAssessment';
import { MealDetailsRow } from './MealDetailsRow';
import { ResultHeader } from './ResultHeader';

const PHOTO_TO_WINDOW_RATIO = 0.27;

export function EstimateReviewView({ entry }: { entry: FoodEntry }): ReactElement {
  const { t } = useTranslation('analysis');
  const photoSize = Math.round(useWindowDimensions().width * PHOTO_TO_WINDOW_RATIO);
  const review = useEstimateReview(entry);
  const { isAnalysing, openSheet, openComparison, closeSheet, requestEstimate } =
    useReanalysis(entry);
  const { id: selectedId, items, confidence, isEdited } = review.selectedEstimate;
  const isSaved = entry.status === 'saved';

  return (
    <ScrollScreen
      header={<ResultHeader entry={entry} onBeforeDelete={review.disableGuard} />}
      footer={
        <>
          <Button
            fill
            variant="secondary"
            icon="refresh"
            label={t('result.reanalyse')}
            isLoading={isAnalysing}
            onPress={requestEstimate}
          />
          <Button
            fill
            label={t(isSaved ? 'result.saveChanges' : `result.save.${review.slot}`)}
            disabled={review.allergenCheck.isBlocking}
            onPress={review.saveEntry}
          />
        </>
      }
    >
      <AllergenBanner check={review.allergenCheck} />
      <MealSummaryCard
        nutrients={sumItemNutrients(items)}
        leading={<EntryThumbnail entry={entry} size={photoSize} />}
      >
        <ConfidenceBadge confidence={confidence} isEdited={isEdited} />
      </MealSummaryCard>
      {/* iOS cannot present the comparison over a sheet that one of these controls has opened. */}
      {isAnalysing ? (
        <SkeletonList rowCount={items.length} />
      ) : (
        <>
          {review.estimates.length > 1 && (
            <EstimateSwitcher review={review} onCompare={openComparison} />
          )}
          <EditableItemList
            items={items}
            context="meal"
            date={entry.date}
            replacedNutrients={isSaved ? entry.totals : undefined}
            onChange={review.changeItems}
          />
          <MealDetailsRow entry={entry} review={review} />
          <MealAssessment items={items} date={entry.date} slot={review.slot} entryId={entry.id} />
          <EstimateNutrients items={items} />
        </>
      )}
      {openSheet === 'comparison' && (
        <ComparisonSheet
          estimates={review.estimates}
          selectedId={selectedId}
          onSelect={estimateId => {
            review.selectEstimate(estimateId);
            closeSheet();
          }}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'blocker' && (
        <BlockerSheet entry={entry} onConsent={requestEstimate} onClose={closeSheet} />
      )}
      {review.discardDialog}
    </ScrollScreen>
  );
}
