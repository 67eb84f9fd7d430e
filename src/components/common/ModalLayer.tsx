import { useIsFocused } from '@react-navigation/native';
import {
  createContext,
  useContext,
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Modal, Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';

import { useNavigator } from '../../hooks/useNavigator';

const IsInsideModalContext = createContext(false);

interface ModalLayerProps {
  /** Called for the Android back action. */
  onRequestClose: () => void;
  children: ReactNode;
}

function PresentedLayer({ onRequestClose, children }: ModalLayerProps): ReactElement {
  const navigator = useNavigator();
  const isNested = useContext(IsInsideModalContext);
  const isShownRef = useRef(false);
  const [attemptIndex, setAttemptIndex] = useState(0);

  // iOS ignores a presentation that starts during a screen transition, so it is repeated afterwards.
  useEffect(
    () =>
      navigator.addListener('transitionEnd', () => {
        if (!isNested && !isShownRef.current) {
          setAttemptIndex(index => index + 1);
        }
      }),
    [navigator, isNested],
  );

  const content = (
    <IsInsideModalContext value>
      <GestureHandlerRootView>
        <SafeAreaProvider>{children}</SafeAreaProvider>
      </GestureHandlerRootView>
    </IsInsideModalContext>
  );

  // iOS dismisses only one of two nested Modals that unmount together. An overlay has no view controller.
  if (isNested && Platform.OS === 'ios') {
    return <FullWindowOverlay>{content}</FullWindowOverlay>;
  }
  return (
    <Modal
      key={attemptIndex}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onRequestClose}
      onShow={() => {
        isShownRef.current = true;
      }}
    >
      {content}
    </Modal>
  );
}

/** Renders `children` over the whole window, above any native sheet, while its screen has the focus. */
export function ModalLayer(props: ModalLayerProps): ReactElement | null {
  // When another screen opens, Android keeps a Modal above it and iOS dismisses it without an event.
  const isFocused = useIsFocused();
  return isFocused ? <PresentedLayer {...props} /> : null;
}
