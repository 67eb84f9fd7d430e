import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';

import type { EntryReference } from '../../domain/diary/entryLocation';
import { useNavigator } from '../../hooks/useNavigator';
import { useServices } from '../../hooks/useServices';
import { createStylesHook } from '../../hooks/useTheme';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';

interface EntryPhotoCardProps {
  photoUri: string;
  reference: EntryReference;
  /** Disables the link, because the analysis screen edits the stored entry. */
  hasUnsavedChanges: boolean;
}

export function EntryPhotoCard({
  photoUri,
  reference,
  hasUnsavedChanges,
}: EntryPhotoCardProps): ReactElement {
  const { t } = useTranslation('diary');
  const styles = useStyles();
  const navigator = useNavigator();
  const { fileSystem } = useServices();
  return (
    <ListCard>
      <Image
        accessible
        role="img"
        aria-label={t('entry.photo')}
        source={{ uri: fileSystem.getUri(photoUri) }}
        style={styles.photo}
      />
      <ListRow
        title={t('entry.analysis')}
        subtitle={t(hasUnsavedChanges ? 'entry.analysisNeedsSave' : 'entry.analysisHint')}
        disabled={hasUnsavedChanges}
        hasChevron
        onPress={() => navigator.navigate('AnalysisResult', reference)}
      />
    </ListCard>
  );
}

const useStyles = createStylesHook(colors => ({
  photo: { width: '100%', aspectRatio: 4 / 3, backgroundColor: colors.track },
}));
