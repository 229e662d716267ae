import ErrorIcon from 'lucide-static/icons/circle-alert.svg';
import SuccessIcon from 'lucide-static/icons/circle-check.svg';
import {StyleSheet, View} from 'react-native';
import {brandColors, cameraColors} from '../../assets/colors/colors';
import {radii, SCREEN_MARGIN, shadows} from '../../assets/tokens';
import {CAMERA_THEME, ThemeContext} from '../../context/ThemeContext';
import type {ToastContent} from '../../utils/toast';
import AppText from './AppText';
import Button from './Button';
import Icon from './Icon';

type ToastCardProps = ToastContent & {onHide(): void};

const ToastCard = ({kind, message, action, onHide}: ToastCardProps) => (
  <ThemeContext value={CAMERA_THEME}>
    <View role="alert" style={styles.toast}>
      <View style={styles.message}>
        {kind === 'success' && (
          <Icon source={SuccessIcon} color={brandColors.statusOk} />
        )}
        {kind === 'error' && (
          <Icon source={ErrorIcon} color={brandColors.statusError} />
        )}
        <AppText>{message}</AppText>
      </View>
      {action && (
        <Button
          label={action.label}
          variant="text"
          onPress={() => {
            action.onPress();
            onHide();
          }}
        />
      )}
    </View>
  </ThemeContext>
);

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    marginHorizontal: SCREEN_MARGIN,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: cameraColors.border,
    backgroundColor: brandColors.toast,
    boxShadow: shadows.floating,
  },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 190,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 16,
    paddingVertical: 14,
  },
});

export default ToastCard;
