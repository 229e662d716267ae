export type PhotoLibrary = {
  /** `uri` is the result of view-shot's `captureRef` for a JPEG. Rejects on other failures. */
  savePhoto(uri: string): Promise<'saved' | 'permissionDenied'>;
};
