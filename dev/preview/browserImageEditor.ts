import { JPEG_QUALITY, type ImageEditor } from '../../src/services/imageEditor.service';

async function decodeImage(uri: string): Promise<HTMLImageElement> {
  const image = Object.assign(new Image(), { src: uri });
  await image.decode();
  return image;
}

export function createBrowserImageEditor(): ImageEditor {
  return {
    async readSize(uri) {
      const { naturalWidth, naturalHeight } = await decodeImage(uri);
      return { width: naturalWidth, height: naturalHeight };
    },
    async cropToJpeg(uri, { originX, originY, width, height }, outputSize) {
      const image = await decodeImage(uri);
      const canvas = Object.assign(document.createElement('canvas'), outputSize);
      canvas
        .getContext('2d')
        ?.drawImage(image, originX, originY, width, height, 0, 0, canvas.width, canvas.height);
      return canvas.toDataURL('image/jpeg', JPEG_QUALITY).replace(/^data:.*?,/, '');
    },
  };
}
