import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/layout';
import { createStylesHook } from '../../hooks/useTheme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row } from './Layout';

interface SheetHeaderProps {
  title: string;
  /** A control between the title and the close button. */
  trailing?: ReactNode;
  /** Replaces the default, which returns to the previous screen. */
  onClose?: () => unknown;
  isCloseDisabled?: boolean;
  hasDragHandle?: boolean;
}

export function SheetHeader({
  title,
  trailing,
  onClose,
  isCloseDisabled,
  hasDragHandle = true,
}: SheetHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <View collapsable={false} style={styles.header}>
      {hasDragHandle && <View style={styles.dragHandle} />}
      <Row gap="xs">
        <AppText role="heading" variant="heading" numberOfLines={2} fill>
          {title}
        </AppText>
        {trailing}
        <IconButton
          icon="close"
          disabled={isCloseDisabled}
          tone="textMuted"
          label={t('actions.close')}
          onPress={onClose ?? (() => navigation.goBack())}
        />
      </Row>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  header: {
    gap: SPACING.xs,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
    paddingTop: SPACING.sm,
  },
  dragHandle: {
    alignSelf: 'center',
    width: 38,
    height: 5,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.track,
  },
}));
