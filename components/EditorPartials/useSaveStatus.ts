import {useState} from 'react';
import {useServices} from '../../context/ServicesContext';
import {showToast} from '../../utils/toast';

type SaveStatus = 'idle' | 'submitted' | 'failed';

/** Tracks the one save of a form. `runSave` resolves to false when `write` rejects. */
export const useSaveStatus = (successMessage: string) => {
  const {haptics} = useServices();
  const [status, setStatus] = useState<SaveStatus>('idle');

  const runSave = async (write: () => Promise<unknown>): Promise<boolean> => {
    setStatus('submitted');
    try {
      await write();
    } catch {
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
