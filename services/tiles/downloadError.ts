export type DownloadFailureReason =
  /** No network, or no complete reply within the timeout. */
  | 'unreachable'
  /** An error status, or a body that is malformed or reports an error. */
  | 'serverError'
  | 'replyTooLarge'
  /** More tiles need Overpass than one download may ask it for. */
  | 'overpassLimit'
  | 'storageFull'
  | 'cancelled';

export class DownloadError extends Error {
  readonly reason: DownloadFailureReason;

  constructor(reason: DownloadFailureReason, message: string) {
    super(message);
    this.reason = reason;
  }
}

export const getFailureReason = (error: unknown): DownloadFailureReason =>
  error instanceof DownloadError ? error.reason : 'serverError';
