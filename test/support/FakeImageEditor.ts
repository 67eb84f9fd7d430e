/** The markers of a JPEG around two bytes of scan data. */
export const CROPPED_JPEG_BASE64 = Buffer.from('ffd8ffda00021234ffd9', 'hex').toString('base64');

export class FakeImageEditor {
  readSize = jest.fn(async () => ({ width: 4000, height: 3000 }));
  cropToJpeg = jest.fn(async () => CROPPED_JPEG_BASE64);
}
