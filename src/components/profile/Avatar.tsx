import type { ReactElement } from 'react';

import { RADIUS } from '../../constants/layout';
import { COMPACT_MAX_FONT_SCALE } from '../../constants/typography';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Column } from '../common/Layout';

/** The first character of `nickname` in a ring, or a sprout when there is none. */
export function Avatar({ nickname = '' }: { nickname: string | undefined }): ReactElement {
  const styles = useStyles();
  const [initial] = nickname.toLocaleUpperCase();
  return (
    <Column aria-hidden align="center" justify="center" style={styles.avatar}>
      {initial === undefined ? (
        <Icon name="sprout" tone="action" />
      ) : (
        <AppText variant="subheading" tone="action" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
          {initial}
        </AppText>
      )}
    </Column>
  );
}

const useStyles = createStylesHook(colors => ({
  avatar: {
    width: 46,
    height: 46,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.calories,
    backgroundColor: colors.card,
  },
}));
