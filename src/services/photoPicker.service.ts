export type PhotoSource = 'camera' | 'photoLibrary';

export interface PhotoPicker {
  /** Resolves to the URI of a temporary file, or to undefined when the user cancels. */
  pickPhoto: (source: PhotoSource) => Promise<string | undefined>;
  /** Deletes every temporary file that `pickPhoto` has created, also in an earlier process. */
  deletePickedPhotos: () => Promise<void>;
}
