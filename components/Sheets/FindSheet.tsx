import type {FindRequest} from '../../redux/slices/sheetSlice';
import Sheet from './Sheet';

type FindSheetProps = {request: FindRequest};

const FindSheet = ({request}: FindSheetProps) => (
  <Sheet title={request.kind}>{null}</Sheet>
);

export default FindSheet;
