import type { Tint } from '../../constants/themes';
import type { PhotoStatus } from '../../store/analysis/analysisSelectors';
import type { IconName } from '../common/Icon';

export const PHOTO_STATUS_APPEARANCE: Record<PhotoStatus, { name: IconName; tint: Tint }> = {
  analysing: { name: 'image-search-outline', tint: 'action' },
  offline: { name: 'cloud-off-outline', tint: 'warning' },
  daily_limit: { name: 'weather-sunset-up', tint: 'warning' },
  rate_limit: { name: 'timer-sand', tint: 'warning' },
  no_consent: { name: 'lock-outline', tint: 'warning' },
  timeout: { name: 'clock-alert-outline', tint: 'danger' },
  unavailable: { name: 'alert-circle-outline', tint: 'danger' },
  invalid_output: { name: 'alert-circle-outline', tint: 'danger' },
  no_food: { name: 'food-off-outline', tint: 'danger' },
  unreadable_photo: { name: 'image-broken-variant', tint: 'danger' },
};
