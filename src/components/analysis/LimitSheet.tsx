import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FREE_DAILY_PHOTO_COUNT } from '../../domain/api/analyseMeal';
import type { LogTarget } from '../../domain/diary/entryLocation';
import { useAppSelector } from '../../hooks/useAppStore';
import { useFormatters } from '../../hooks/useFormatters';
import { useNavigator } from '../../hooks/useNavigator';
import { selectRetryAtMs } from '../../store/analysis/analysisRequestsSlice';
import type { AnalysisLimit } from '../../store/analysis/analysisSelectors';
import { selectIsPremium } from '../../store/entitlement/entitlementSlice';
import { AppText } from '../common/AppText';
import { BottomSheet } from '../common/BottomSheet';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { IconTile, IllustrationTile } from '../common/Tile';

interface LimitSheetProps {
  limit: AnalysisLimit;
  target: LogTarget;
  onClose: () => void;
}

export function LimitSheet({ limit, target, onClose }: LimitSheetProps): ReactElement {
  const { t } = useTranslation('analysis');
  const { formatTime } = useFormatters();
  const navigator = useNavigator();
  const isPremium = useAppSelector(selectIsPremium);
  const retryAtMs = useAppSelector(selectRetryAtMs);
  const retryAt = retryAtMs && roundToNearestMinutes(retryAtMs, { roundingMethod: 'ceil' });
  const time = retryAt && formatTime(retryAt.getHours(), retryAt.getMinutes());
  return (
    <BottomSheet title={t(`limit.${limit}.title`)} onClose={onClose}>
      <AppText tone="textMuted">
        {t(`limit.${limit}.message`, { limit: FREE_DAILY_PHOTO_COUNT, time })}
      </AppText>
      <ListCard>
        <ListRow
          hasChevron
          leading={<IconTile name="pencil-outline" />}
          title={t('limit.manual.title')}
          subtitle={t('limit.manual.message')}
          onPress={() => navigator.navigate('ManualEntry', target)}
        />
        <ListRow
          hasChevron
          leading={<IconTile name="barcode-scan" tint="water" />}
          title={t('limit.barcode.title')}
          subtitle={t('limit.barcode.message')}
          onPress={() => navigator.navigate('BarcodeScanner', target)}
        />
        {(!isPremium || limit === 'daily_limit') && (
          <ListRow
            hasChevron
            leading={<IllustrationTile name="crown" tint="warning" />}
            title={t('limit.premium.title')}
            subtitle={t('limit.premium.message')}
            onPress={() => navigator.navigate('Premium')}
          />
        )}
      </ListCard>
    </BottomSheet>
  );
}
