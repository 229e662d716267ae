import {useEffect, useState} from 'react';
import type {InterruptionReason} from 'react-native-vision-camera';

const MIN_RESTART_DELAY_MS = 2000;
const MAX_RESTART_DELAY_MS = 60_000;

/** Backs off, because VisionCamera never frees the worklet runtimes of a session's outputs. */
const getRestartDelayMs = (consecutiveErrorCount: number): number =>
  Math.min(
    MIN_RESTART_DELAY_MS * 2 ** (consecutiveErrorCount - 1),
    MAX_RESTART_DELAY_MS,
  );

type SessionStatus = 'starting' | 'running' | 'interrupted' | 'sessionError';

/**
 * Follows the session's events. Both platforms resume by themselves after an
 * interruption; after an error, `restartCount` increases. It is the session's React key.
 */
export const useSessionStatus = (isActive: boolean) => {
  const [isPreviewing, setIsPreviewing] = useState(false);
  const [failure, setFailure] = useState<'interrupted' | 'sessionError' | null>(
    null,
  );
  const [errorCount, setErrorCount] = useState(0);
  const [restartCount, setRestartCount] = useState(0);

  useEffect(() => {
    if (!isActive || failure !== 'sessionError') {
      return;
    }
    const timer = setTimeout(
      () => setRestartCount(count => count + 1),
      getRestartDelayMs(errorCount),
    );
    return () => clearTimeout(timer);
  }, [isActive, failure, errorCount]);

  const eventHandlers = {
    onPreviewStarted: () => {
      setIsPreviewing(true);
      setFailure(null);
      setErrorCount(0);
    },
    onPreviewStopped: () => setIsPreviewing(false),
    onInterruptionStarted: (reason: InterruptionReason) => {
      if (reason !== 'video-device-not-available-in-background') {
        setFailure('interrupted');
      }
    },
    onInterruptionEnded: () =>
      setFailure(current => (current === 'interrupted' ? null : current)),
    onError: () => {
      setIsPreviewing(false);
      setFailure('sessionError');
      setErrorCount(count => count + 1);
    },
  };

  const status: SessionStatus =
    failure ?? (isPreviewing ? 'running' : 'starting');
  return {status, restartCount, eventHandlers};
};
