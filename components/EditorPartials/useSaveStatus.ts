import {useRef, useState} from 'react';
import {useServices} from '../../context/ServicesContext';
import {showToast} from '../../utils/toast';

type SaveStatus = 'idle' | 'submitted' | 'failed';

/** Tracks the one save of a form. `runSave` resolves to true when its `write` succeeded. */
export const useSaveStatus = (successMessage: string) => {
  const {haptics} = useServices();
  const [status, setStatus] = useState<SaveStatus>('idle');
  // The second press of a double tap can arrive before `status` has rendered.
  const isLocked = useRef(false);

  const runSave = async (write: () => Promise<unknown>): Promise<boolean> => {
    if (isLocked.current) {
      return false;
    }
    isLocked.current = true;
    setStatus('submitted');
    try {
      await write();
    } catch {
      isLocked.current = false;
      setStatus('failed');
      return false;
    }
    haptics.playSuccess();
    showToast({kind: 'success', message: successMessage});
    return true;
  };

  return {
    /** Stays true after the save, while the form closes. */
    isSubmitted: status === 'submitted',
    hasFailed: status === 'failed',
    runSave,
  };
};
