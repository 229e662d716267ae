export type TextFile = {fileName: string; mimeType: string; content: string};

/** Each method opens the share sheet. Cancelling resolves; a failure rejects. */
export type Sharing = {
  shareText(text: string): Promise<void>;
  /** `dataUri` is a base64 JPEG. */
  sharePhoto(dataUri: string): Promise<void>;
  shareFile(file: TextFile): Promise<void>;
};
