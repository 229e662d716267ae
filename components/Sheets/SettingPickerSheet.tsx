import type {SettingPickerRequest} from '../../redux/slices/sheetSlice';
import Sheet from './Sheet';

type SettingPickerSheetProps = {request: SettingPickerRequest};

const SettingPickerSheet = ({request}: SettingPickerSheetProps) => (
  <Sheet title={request.kind}>{null}</Sheet>
);

export default SettingPickerSheet;
