import type { ImageEditor } from '../imageEditor.service';

export function createNativeImageEditor(): ImageEditor {
  return {};
}
