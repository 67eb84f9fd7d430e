import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import type { FoodEntry } from '../../domain/diary/foodEntry';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useNavigator } from '../../hooks/useNavigator';
import { isAnalysisLimit, type PhotoStatus } from '../../store/analysis/analysisSelectors';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Column } from '../common/Layout';
import { ScrollScreen } from '../common/Screen';
import { SkeletonList } from '../common/Skeleton';
import { IconTile } from '../common/Tile';
import { EntryThumbnail } from '../nutrition/EntryThumbnail';

import { BlockerSheet } from './BlockerSheet';
import { PhotoStatusActions } from './PhotoStatusActions';
import { PHOTO_STATUS_APPEARANCE } from './photoStatusAppearance';
import { ResultHeader } from './ResultHeader';

interface PhotoStatusViewProps {
  entry: FoodEntry;
  status: PhotoStatus;
}

/** A photo without an estimate. Mounting it with a limit as `status` opens the limit sheet. */
export function PhotoStatusView({ entry, status }: PhotoStatusViewProps): ReactElement {
  const { t } = useTranslation('analysis');
  const navigator = useNavigator();
  const [isSheetOpen, setIsSheetOpen] = useState(isAnalysisLimit(status));
  const closeSheet = (): void => setIsSheetOpen(false);
  const title = t(`status.${status}.title`);
  useAnnouncement(title);
  return (
    <ScrollScreen
      header={<ResultHeader entry={entry} />}
      footer={
        status !== 'analysing' && (
          <PhotoStatusActions
            entry={entry}
            status={status}
            onReviewConsent={() => setIsSheetOpen(true)}
          />
        )
      }
    >
      <Column align="center" justify="center" gap="xs" style={styles.status}>
        <View style={styles.photo}>
          <EntryThumbnail entry={entry} size={200} />
          <View style={styles.icon}>
            <IconTile {...PHOTO_STATUS_APPEARANCE[status]} size={56} />
          </View>
        </View>
        <AppText role="heading" variant="heading" align="center">
          {title}
        </AppText>
        <AppText tone="textMuted" align="center">
          {t(`status.${status}.message`)}
        </AppText>
        {entry.status === 'failed' && (
          <Button
            variant="text"
            label={t('actions.enterManually')}
            onPress={() =>
              navigator.navigate('ManualEntry', { date: entry.date, slot: entry.slot })
            }
          />
        )}
      </Column>
      {status === 'analysing' && <SkeletonList rowCount={4} />}
      {isSheetOpen && <BlockerSheet entry={entry} onConsent={closeSheet} onClose={closeSheet} />}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  status: { flexGrow: 1, padding: SPACING.lg },
  photo: { marginBottom: SPACING.xxl },
  icon: { position: 'absolute', right: -SPACING.lg, bottom: -SPACING.lg },
});
