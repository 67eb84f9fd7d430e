import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { FoodEntry } from '../../domain/diary/foodEntry';
import { useReplacePhoto } from '../../hooks/analysis/useReplacePhoto';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useNavigator } from '../../hooks/useNavigator';
import type { PhotoStatus } from '../../store/analysis/analysisSelectors';
import { retryPhoto } from '../../store/analysis/photoEntryThunks';
import { Button } from '../common/Button';

interface PhotoStatusActionsProps {
  entry: FoodEntry;
  status: PhotoStatus;
  onReviewConsent: () => void;
}

export function PhotoStatusActions({
  entry,
  status,
  onReviewConsent,
}: PhotoStatusActionsProps): ReactElement {
  const { t } = useTranslation(['analysis', 'common']);
  const dispatch = useAppDispatch();
  const navigator = useNavigator();
  const replacePhoto = useReplacePhoto(entry);

  if (entry.status === 'failed') {
    return (
      <>
        <Button
          fill
          variant="secondary"
          icon="camera"
          label={t('actions.newPhoto')}
          onPress={replacePhoto}
        />
        <Button
          fill
          icon="refresh"
          label={t('common:actions.retry')}
          onPress={() => dispatch(retryPhoto(entry))}
        />
      </>
    );
  }
  return status === 'no_consent' ? (
    <Button fill label={t('actions.reviewConsent')} onPress={onReviewConsent} />
  ) : (
    <Button fill label={t('common:actions.done')} onPress={() => navigator.popToTop()} />
  );
}
