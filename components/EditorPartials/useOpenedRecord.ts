import {useState} from 'react';
import type {SavedRecord} from '../../models/savedRecord';
import {useStoreSelector} from '../../redux/hooks/storeHooks';
import type {RootState} from '../../redux/store/createStore';

/**
 * The record as it was when the editor opened. The editor is still on screen,
 * in its closing transition, after it has deleted the record.
 */
export const useOpenedRecord = <Item extends SavedRecord>(
  selectRecords: (state: RootState) => Item[],
  id: string,
): Item | undefined => {
  const records = useStoreSelector(selectRecords);
  const [openedRecord] = useState(() =>
    records.find(record => record.id === id),
  );
  return openedRecord;
};
