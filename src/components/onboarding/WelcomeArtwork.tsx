import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../../constants/layout';
import type { IllustrationName } from '../../data/illustrationNames';
import { createStylesHook } from '../../hooks/useTheme';
import { BrandMark } from '../common/BrandMark';
import { Illustration } from '../common/Illustration';
import { Column } from '../common/Layout';

/** Foods of scripture, clockwise from the top. */
const FOOD_NAMES: IllustrationName[] = [
  'sheaf-of-rice',
  'grapes',
  'olive',
  'honey-pot',
  'fish',
  'bread',
];

/** The mark inside a ring of foods, on a tinted circle that extends past the top of the screen. */
export function WelcomeArtwork(): ReactElement {
  const styles = useStyles();
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const size = Math.min(window.width * 0.86, window.height * 0.4);
  const plateSize = size * 0.22;
  const ringRadius = (size - plateSize) / 2;
  const backdropSize = window.height;
  return (
    <Column
      align="center"
      justify="center"
      style={[styles.container, { paddingTop: insets.top + SPACING.lg }]}
    >
      <View style={[styles.backdrop, { width: backdropSize, height: backdropSize }]} />
      <Column align="center" justify="center" style={{ width: size, height: size }}>
        <View style={[styles.ring, { width: 2 * ringRadius, height: 2 * ringRadius }]} />
        <BrandMark size={size * 0.36} />
        {FOOD_NAMES.map((name, index) => {
          const angle = (2 * Math.PI * index) / FOOD_NAMES.length;
          const position = {
            left: ringRadius * (1 + Math.sin(angle)),
            top: ringRadius * (1 - Math.cos(angle)),
          };
          return (
            <Column
              key={name}
              align="center"
              justify="center"
              style={[styles.plate, position, { width: plateSize, height: plateSize }]}
            >
              <Illustration name={name} size={plateSize * 0.62} />
            </Column>
          );
        })}
      </Column>
    </Column>
  );
}

const useStyles = createStylesHook(colors => ({
  container: { flexGrow: 2, paddingBottom: SPACING.lg, overflow: 'hidden' },
  backdrop: {
    position: 'absolute',
    bottom: 0,
    borderRadius: '50%',
    backgroundColor: colors.actionTint,
  },
  ring: {
    position: 'absolute',
    borderRadius: '50%',
    borderWidth: 1.5,
    borderColor: colors.action,
    opacity: 0.2,
  },
  plate: { position: 'absolute', borderRadius: '50%', backgroundColor: colors.background },
}));
