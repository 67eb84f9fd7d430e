import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/layout';
import type { ColorToken } from '../../constants/themes';
import type { IllustrationName } from '../../data/illustrationNames';
import type { PassageTheme } from '../../data/scripture/dailyPassages';
import type { DailyPassage } from '../../domain/faith/dailyVerse';
import { usePassageActions } from '../../hooks/faith/usePassageActions';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { Illustration } from '../common/Illustration';
import { Row } from '../common/Layout';

const THEME_ILLUSTRATIONS: Record<PassageTheme, IllustrationName> = {
  food: 'bread',
  body: 'green-heart',
  work: 'seedling',
  rest: 'crescent-moon',
  gratitude: 'honey-pot',
};

interface PassageHeaderProps {
  passage: DailyPassage;
  tone?: ColorToken;
}

/** The first row of a card that shows `passage`: its theme, and the save and share buttons. */
export function PassageHeader({ passage, tone = 'textMuted' }: PassageHeaderProps): ReactElement {
  const { t } = useTranslation('faith');
  const { isSaved, savePassage, removePassage, sharePassage } = usePassageActions(passage);
  const { reference, theme } = passage;
  return (
    <Row style={styles.header}>
      <Row gap="sm" fill>
        <Illustration name={THEME_ILLUSTRATIONS[theme]} size={22} />
        <AppText variant="caption" weight="bold" tone={tone}>
          {t(`themes.${theme}`)}
        </AppText>
      </Row>
      <IconButton
        icon={isSaved ? 'bookmark' : 'bookmark-outline'}
        label={t(isSaved ? 'verse.remove' : 'verse.save', { reference })}
        tone={tone}
        onPress={isSaved ? removePassage : savePassage}
      />
      <IconButton
        icon="share-variant-outline"
        label={t('verse.share', { reference })}
        tone={tone}
        onPress={sharePassage}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  // The touch targets extend into the card's padding.
  header: { marginVertical: -SPACING.sm, marginRight: -SPACING.sm },
});
