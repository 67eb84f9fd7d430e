import type { ImageEditor } from '../../src/services/imageEditor.service';

export function createBrowserImageEditor(): ImageEditor {
  return {};
}
