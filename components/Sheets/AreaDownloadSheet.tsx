import type {AreaDownloadRequest} from '../../redux/slices/sheetSlice';
import Sheet from './Sheet';

type AreaDownloadSheetProps = {request: AreaDownloadRequest};

const AreaDownloadSheet = ({request}: AreaDownloadSheetProps) => (
  <Sheet title={request.kind}>{null}</Sheet>
);

export default AreaDownloadSheet;
