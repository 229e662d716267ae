import type {Services} from './interfaces/services';

const TIMEOUT_MS = 8000;

/** The address server's clock, from the Date header of a reply of any status. Null without one. */
export const fetchServerTimeMs = async ({
  config,
  httpClient,
}: Pick<Services, 'config' | 'httpClient'>): Promise<number | null> => {
  const reply = await httpClient
    .head(config.tileServerUrl ?? config.overpassUrl, {
      headers: {'Cache-Control': 'no-cache'},
      timeout: TIMEOUT_MS,
      validateStatus: () => true,
    })
    .catch(() => null);
  const timeMs = Date.parse(reply?.headers.date);
  return Number.isNaN(timeMs) ? null : timeMs;
};
