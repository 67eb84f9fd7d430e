import { unlink } from '@dr.pogodin/react-native-fs';
import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
} from 'expo-image-manipulator';

import { JPEG_QUALITY, type ImageEditor } from '../imageEditor.service';

/** Renders `context`, passes the image to `readResult`, and releases both native objects. */
async function renderImage<Result>(
  context: ImageManipulatorContext,
  readResult: (image: ImageRef) => Result | Promise<Result>,
): Promise<Result> {
  let image: ImageRef | undefined;
  try {
    image = await context.renderAsync();
    return await readResult(image);
  } finally {
    image?.release();
    context.release();
  }
}

export function createNativeImageEditor(): ImageEditor {
  return {
    readSize: uri =>
      renderImage(ImageManipulator.manipulate(uri), ({ width, height }) => ({ width, height })),
    async cropToJpeg(uri, cropRect, outputSize) {
      const { base64, uri: outputUri } = await renderImage(
        ImageManipulator.manipulate(uri).crop(cropRect).resize(outputSize),
        image => image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY, base64: true }),
      );
      // saveAsync always writes a file to the cache directory.
      await unlink(decodeURI(outputUri)).catch(console.error);
      if (!base64) {
        throw new Error(`saveAsync returned no base64 for uri ${uri}`);
      }
      return base64;
    },
  };
}
