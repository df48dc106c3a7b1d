/** `name` is the user's file name. It is text for display, never part of a path. */
export type PickedPdf = { uri: string; name: string };

/** Each method returns a copy in the cache, or null if the user cancels. */
export interface MediaPicker {
  pickPdf(): Promise<PickedPdf | null>;
  pickPhoto(): Promise<string | null>;
  /** Rejects with `CameraPermissionError` if the permission is denied. */
  capturePhoto(): Promise<string | null>;
  /** Returns, once, a photo that was taken while Android had destroyed the app's activity. */
  getInterruptedPhoto(): Promise<string | null>;
}
