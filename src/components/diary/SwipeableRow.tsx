import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { COMPACT_MAX_FONT_SCALE } from '../../constants/typography';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { createStylesHook, useTheme } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Row } from '../common/Layout';
import { Touchable, type TouchableProps } from '../common/Touchable';

const ROW_ACTIONS = [
  { name: 'edit', icon: 'pencil', background: 'neutralFill' },
  { name: 'delete', icon: 'trash-can-outline', background: 'dangerFill' },
] as const;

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
  const { colors } = useTheme();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [openingGesture, setOpeningGesture] = useState<'swipe' | 'longPress'>();
  const isOpen = openingGesture !== undefined;
  const deleteRow = useAsyncAction(onDelete);

  useEffect(() => {
    if (openingGesture === 'longPress') {
      swipeableRef.current?.openRight();
    }
  }, [openingGesture]);

  function runAction(actionName: string): void {
    if (actionName === 'delete') {
      deleteRow();
    } else {
      onEdit();
    }
  }

  function renderActions(): ReactElement {
    return (
      <Row aria-hidden={!isOpen} align="stretch">
        {ROW_ACTIONS.map(({ name, icon, background }) => (
          <Touchable
            key={name}
            aria-label={t(`actions.${name}`)}
            style={[styles.action, { backgroundColor: colors[background] }]}
            onPress={() => {
              swipeableRef.current?.close();
              runAction(name);
            }}
          >
            <Icon name={icon} size={20} tone="onFill" />
            <AppText
              variant="caption"
              weight="semibold"
              tone="onFill"
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            >
              {t(`actions.${name}`)}
            </AppText>
          </Touchable>
        ))}
      </Row>
    );
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      overshootRight={false}
      childrenContainerStyle={styles.content}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={() => setOpeningGesture('swipe')}
      onSwipeableClose={() => setOpeningGesture(undefined)}
    >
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
    </ReanimatedSwipeable>
  );
}

const useStyles = createStylesHook(colors => ({
  content: { backgroundColor: colors.card },
  action: { width: 70, alignItems: 'center', justifyContent: 'center' },
}));
