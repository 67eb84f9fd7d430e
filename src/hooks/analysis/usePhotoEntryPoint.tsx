import type { LogTarget } from '../../domain/diary/entryLocation';
import { selectRemainingPhotoCount } from '../../store/entitlement/entitlementSlice';
import { useAppSelector } from '../useAppStore';
import { useNavigator } from '../useNavigator';

interface PhotoEntryPoint {
  /** Opens PhotoCapture, which shows the consent step or the limit sheet when one applies. */
  startPhotoFlow: (target: LogTarget) => void;
  /** The free analyses that are left today; undefined for Premium. */
  remainingCount: number | undefined;
}

export function usePhotoEntryPoint(): PhotoEntryPoint {
  const navigator = useNavigator();
  return {
    startPhotoFlow: target => navigator.navigate('PhotoCapture', target),
    remainingCount: useAppSelector(selectRemainingPhotoCount),
  };
}
