import type {TextFile} from '../../services/interfaces/sharing';

/** What the app has handed to the phone since the page loaded. */
export const deviceOutput = {
  /** Data URIs. */
  savedPhotos: [] as string[],
  sharedPhotos: [] as string[],
  sharedTexts: [] as string[],
  sharedFiles: [] as TextFile[],
  haptics: [] as ('tick' | 'success')[],
  isKeptAwake: false,
};
