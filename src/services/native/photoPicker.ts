import { readDir, TemporaryDirectoryPath, unlink } from '@dr.pogodin/react-native-fs';
import { launchCamera, launchImageLibrary, type OptionsCommon } from 'react-native-image-picker';

import type { PhotoPicker } from '../photoPicker.service';

/** Bounds the memory of the decoded bitmap, and leaves enough pixels for a zoomed crop. */
const MAX_PICKED_SIDE_PX = 2560;

const IMAGE_FILE_NAME = /\.(jpe?g|png|gif|hei[cf]|webp|avif|bmp|dng)$/i;

const PICKER_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: MAX_PICKED_SIDE_PX,
  maxHeight: MAX_PICKED_SIDE_PX,
  quality: 0.9,
  assetRepresentationMode: 'compatible',
};

export function createNativePhotoPicker(): PhotoPicker {
  return {
    async pickPhoto(source) {
      const launchPicker = source === 'camera' ? launchCamera : launchImageLibrary;
      const { assets, errorCode, errorMessage } = await launchPicker(PICKER_OPTIONS);
      if (errorCode) {
        throw new Error(`Picker for source ${source} failed with ${errorCode}: ${errorMessage}`);
      }
      return assets?.[0]?.uri;
    },
    // Lists the directory, because on Android the picker also writes a full-size copy, with its
    // EXIF, whose URI it does not return.
    async deletePickedPhotos() {
      const items = await readDir(TemporaryDirectoryPath);
      const images = items.filter(({ name }) => IMAGE_FILE_NAME.test(name));
      await Promise.all(images.map(({ path }) => unlink(path)));
    },
  };
}
