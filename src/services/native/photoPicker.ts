import { launchCamera, launchImageLibrary, type OptionsCommon } from 'react-native-image-picker';

import type { PhotoPicker } from '../photoPicker.service';

/** Bounds the memory of the decoded bitmap, and leaves enough pixels for a zoomed crop. */
const MAX_PICKED_SIDE_PX = 2560;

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
  };
}
