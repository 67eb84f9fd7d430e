export const PICKED_PHOTO_URI = 'file:///cache/picked.jpg';

export class FakePhotoPicker {
  pickPhoto = jest.fn(async (): Promise<string | undefined> => PICKED_PHOTO_URI);
  deletePickedPhotos = jest.fn(() => Promise.resolve());
}
