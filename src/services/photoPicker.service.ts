export type PhotoPicker = object;
