import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import AppText from '../Reusable/AppText';

type ErrorTextProps = {message: string};

/** A form's error. It is inline because the keyboard can cover a toast. */
const ErrorText = ({message}: ErrorTextProps) => {
  const {colors} = useTheme();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <AppText role="alert" variant="small" color={colors.error}>
      {message}
    </AppText>
  );
};

export default ErrorText;
