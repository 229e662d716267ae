import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {brandColors} from '../../assets/colors/colors';

/** Goes above a scroll view that starts with a ScrollingHeader. */
const StatusBarFill = () => {
  const {top} = useSafeAreaInsets();

  return (
    <View style={{height: top, backgroundColor: brandColors.headerStart}} />
  );
};

export default StatusBarFill;
