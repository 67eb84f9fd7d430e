import type { PhotoPicker } from '../../src/services/photoPicker.service';
import { drawSamplePlate } from '../modelServer/samplePlate';

import { chooseFile } from './browserFiles';

/** The camera returns a drawn plate; the photo library opens the browser's file dialog. */
export function createBrowserPhotoPicker(): PhotoPicker {
  const objectUrls: string[] = [];
  return {
    async pickPhoto(source) {
      const file =
        source === 'camera'
          ? new Blob([drawSamplePlate()], { type: 'image/svg+xml' })
          : await chooseFile('image/*');
      if (!file) {
        return undefined;
      }
      const objectUrl = URL.createObjectURL(file);
      objectUrls.push(objectUrl);
      return objectUrl;
    },
    deletePickedPhotos() {
      objectUrls.splice(0).forEach(objectUrl => URL.revokeObjectURL(objectUrl));
      return Promise.resolve();
    },
  };
}
