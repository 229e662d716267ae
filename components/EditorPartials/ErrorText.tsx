import {useTheme} from '../../context/ThemeContext';
import {useAnnouncement} from '../../utils/useAnnouncement';
import AppText from '../Reusable/AppText';

type ErrorTextProps = {message: string};

/** A form's error. It is inline because the keyboard can cover a toast. */
const ErrorText = ({message}: ErrorTextProps) => {
  const {colors} = useTheme();
  useAnnouncement(message);

  return (
    <AppText role="alert" variant="small" color={colors.error}>
      {message}
    </AppText>
  );
};

export default ErrorText;
