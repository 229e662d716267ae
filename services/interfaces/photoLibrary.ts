export type PhotoLibrary = {
  /** `uri` is view-shot's `tmpfile` result for a JPEG. Rejects on other failures. */
  savePhoto(uri: string): Promise<'saved' | 'permissionDenied'>;
};
