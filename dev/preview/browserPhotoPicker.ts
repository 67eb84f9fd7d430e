import type { PhotoPicker } from '../../src/services/photoPicker.service';

export function createBrowserPhotoPicker(): PhotoPicker {
  return {};
}
