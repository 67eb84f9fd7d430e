import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '../../constants/layout';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row } from './Layout';

interface ScreenHeaderProps {
  title: string;
  dismissal?: 'back' | 'close';
  /** Replaces the default, which returns to the previous screen. */
  onDismiss?: () => unknown;
  /** An IconButton at the end of the header. */
  trailing?: ReactNode;
}

export function ScreenHeader({
  title,
  dismissal = 'back',
  onDismiss,
  trailing,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row gap="xs" style={styles.header}>
      <IconButton
        icon={dismissal === 'back' ? 'chevron-left' : 'close'}
        label={t(`actions.${dismissal}`)}
        onPress={onDismiss ?? (() => navigation.goBack())}
      />
      <AppText role="heading" variant="subheading" align="center" numberOfLines={2} fill>
        {title}
      </AppText>
      <View style={styles.trailing}>{trailing}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs },
  trailing: { minWidth: MIN_TOUCH_SIZE },
});
