import type {AddressDetailRequest} from '../../redux/slices/sheetSlice';
import Sheet from './Sheet';

type AddressDetailSheetProps = {request: AddressDetailRequest};

const AddressDetailSheet = ({request}: AddressDetailSheetProps) => (
  <Sheet title={request.kind}>{null}</Sheet>
);

export default AddressDetailSheet;
