import type { PhotoPicker } from '../photoPicker.service';

export function createNativePhotoPicker(): PhotoPicker {
  return {};
}
