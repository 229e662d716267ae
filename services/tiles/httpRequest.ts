import type {AxiosInstance, AxiosRequestConfig} from 'axios';
import * as v from 'valibot';
import {DownloadError} from './downloadError';

type RequestLimits = {
  timeoutMs: number;
  maxReplyBytes: number;
  signal: AbortSignal;
};

type HttpReply = {status: number; data: string};

/**
 * Resolves for any HTTP status; otherwise rejects with a DownloadError.
 *
 * Both limits abort the request from here. On a phone axios uses its XHR
 * adapter, which ignores `maxContentLength`, and iOS applies `timeout` to idle
 * time only.
 */
export const sendRequest = async (
  httpClient: AxiosInstance,
  request: AxiosRequestConfig,
  {timeoutMs, maxReplyBytes, signal}: RequestLimits,
): Promise<HttpReply> => {
  const controller = new AbortController();
  let abortError: DownloadError | undefined;
  const abortRequest = (reason: DownloadError['reason'], message: string) => {
    abortError = new DownloadError(reason, message);
    controller.abort();
  };
  const cancelRequest = () => controller.abort();

  if (signal.aborted) {
    cancelRequest();
  }
  signal.addEventListener('abort', cancelRequest);
  const timer = setTimeout(
    () => abortRequest('unreachable', `No reply within timeoutMs ${timeoutMs}`),
    timeoutMs,
  );

  try {
    return await httpClient.request<string>({
      ...request,
      responseType: 'text',
      validateStatus: () => true,
      signal: controller.signal,
      onDownloadProgress: ({loaded, total = 0}) => {
        if (Math.max(loaded, total) > maxReplyBytes) {
          abortRequest(
            'replyTooLarge',
            `Reply exceeds maxReplyBytes ${maxReplyBytes}`,
          );
        }
      },
    });
  } catch (error) {
    throw abortError ?? new DownloadError('unreachable', String(error));
  } finally {
    clearTimeout(timer);
    signal.removeEventListener('abort', cancelRequest);
  }
};

/** Throws a DownloadError unless the status is 200 and the body matches `schema`. */
export const parseJsonReply = <Body>(
  {status, data}: HttpReply,
  schema: v.GenericSchema<unknown, Body>,
): Body => {
  if (status !== 200) {
    throw new DownloadError(
      'serverError',
      `Expected HTTP status 200, received ${status}`,
    );
  }
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), data);
  if (!result.success) {
    throw new DownloadError('serverError', result.issues[0].message);
  }
  return result.output;
};
