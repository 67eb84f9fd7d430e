import { useCallback, useContext, useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { createStylesHook } from '../../hooks/useTheme';
import type { TouchableProps } from '../common/Touchable';

import { RowOpeningContext } from './SwipeableGroup';
import { ROW_ACTIONS, SwipeActions } from './SwipeActions';

/** The width of a row's leading tile and its gap. A further swipe clips the row, so its title stays visible. */
const MAX_CONTENT_OFFSET = 56;

type RowProps = Pick<
  TouchableProps,
  'onPress' | 'onLongPress' | 'accessibilityActions' | 'onAccessibilityAction'
>;

interface SwipeableRowProps {
  onEdit: () => void;
  onDelete: () => unknown;
  /** Renders the row. `rowProps` edit on a press and offer both actions to a screen reader. */
  children: (rowProps: RowProps) => ReactElement;
}

/** Reveals Edit and Delete after a swipe to the left or a long press. */
export function SwipeableRow({ onEdit, onDelete, children }: SwipeableRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const reportOpening = useContext(RowOpeningContext);
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [openingGesture, setOpeningGesture] = useState<'swipe' | 'longPress'>();
  const isOpen = openingGesture !== undefined;
  const deleteRow = useAsyncAction(onDelete);
  const closeRow = useCallback(() => swipeableRef.current?.close(), []);
  const revealedWidth = useSharedValue(0);
  const contentStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: Math.max(0, revealedWidth.get() - MAX_CONTENT_OFFSET) }],
  }));

  useEffect(() => {
    if (openingGesture !== undefined) {
      reportOpening?.(closeRow);
    }
    if (openingGesture === 'longPress') {
      swipeableRef.current?.openRight();
    }
  }, [openingGesture, reportOpening, closeRow]);

  function runAction(actionName: string): void {
    if (actionName === 'delete') {
      deleteRow();
    } else {
      onEdit();
    }
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      overshootRight={false}
      childrenContainerStyle={styles.row}
      renderRightActions={(_progress, translation) => (
        <SwipeActions
          isOpen={isOpen}
          translation={translation}
          revealedWidth={revealedWidth}
          onAction={actionName => {
            closeRow();
            runAction(actionName);
          }}
        />
      )}
      onSwipeableOpenStartDrag={() => setOpeningGesture('swipe')}
      onSwipeableClose={() => setOpeningGesture(undefined)}
    >
      <Animated.View style={contentStyle}>
        {children({
          // The release that ends a swipe is not a press.
          onPress: () => !isOpen && onEdit(),
          onLongPress: () => setOpeningGesture('longPress'),
          accessibilityActions: ROW_ACTIONS.map(({ name }) => ({
            name,
            label: t(`actions.${name}`),
          })),
          onAccessibilityAction: event => runAction(event.nativeEvent.actionName),
        })}
      </Animated.View>
    </ReanimatedSwipeable>
  );
}

const useStyles = createStylesHook(colors => ({
  row: { overflow: 'hidden', backgroundColor: colors.card },
}));
