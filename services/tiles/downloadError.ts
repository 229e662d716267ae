export type DownloadFailureReason =
  /** No network, a timeout or a cancelled request. */
  | 'unreachable'
  /** An error status, or a body that is malformed or reports an error. */
  | 'serverError'
  | 'replyTooLarge'
  /** More tiles need Overpass than one download may ask it for. */
  | 'overpassLimit'
  | 'storageError';

export class DownloadError extends Error {
  readonly reason: DownloadFailureReason;

  constructor(reason: DownloadFailureReason, message: string) {
    super(message);
    this.reason = reason;
  }
}

/** Each network failure is a DownloadError, so any other error is the storage's. */
export const getFailureReason = (error: unknown): DownloadFailureReason =>
  error instanceof DownloadError ? error.reason : 'storageError';
