import {useStoreSelector} from '../../redux/hooks/storeHooks';
import AddressDetailSheet from './AddressDetailSheet';
import AreaDownloadSheet from './AreaDownloadSheet';
import ExportSheet from './ExportSheet';
import FindSheet from './FindSheet';
import MemoSheet from './MemoSheet';
import SettingPickerSheet from './SettingPickerSheet';

/** The one sheet of the app, at the root so that it covers the tab bar. */
const SheetHost = () => {
  const {request, requestId} = useStoreSelector(state => state.sheet);

  switch (request?.kind) {
    case 'addressDetail':
      return <AddressDetailSheet key={requestId} request={request} />;
    case 'areaDownload':
      return <AreaDownloadSheet key={requestId} request={request} />;
    case 'export':
      return <ExportSheet key={requestId} />;
    case 'find':
      return <FindSheet key={requestId} request={request} />;
    case 'memo':
      return <MemoSheet key={requestId} request={request} />;
    case 'settingPicker':
      return <SettingPickerSheet key={requestId} request={request} />;
    case undefined:
      return null;
  }
};

export default SheetHost;
