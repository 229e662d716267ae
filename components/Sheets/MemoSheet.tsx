import type {MemoRequest} from '../../redux/slices/sheetSlice';
import Sheet from './Sheet';

type MemoSheetProps = {request: MemoRequest};

const MemoSheet = ({request}: MemoSheetProps) => (
  <Sheet title={request.kind}>{null}</Sheet>
);

export default MemoSheet;
