import type { Upload } from '@family-safety/contract/media';

export interface PickedPhoto extends Upload {
  /** For displaying the photo before it has been uploaded. */
  uri: string;
}

export interface PhotoPicker {
  /** Lets the user choose a square photo, which needs no permission. Resolves with null if the user cancels. */
  pickPhoto(): Promise<PickedPhoto | null>;
}
