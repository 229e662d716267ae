/** What the app has handed to the phone since the page loaded. */
export const deviceOutput = {
  /** Data URIs. */
  savedPhotos: [] as string[],
  sharedPhotos: [] as string[],
  haptics: [] as ('tick' | 'success')[],
};
