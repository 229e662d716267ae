import {Modal, ScrollView, StyleSheet, View} from 'react-native';
import {brandColors} from '../../assets/colors/colors';
import {radii, SCREEN_MARGIN} from '../../assets/tokens';
import {useTheme} from '../../context/ThemeContext';
import AppText from './AppText';
import Button from './Button';
import Card from './Card';
import {InsideSheetContext} from './Touchable';

type ConfirmDialogProps = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm(): void;
  onCancel(): void;
};

/** Confirms a destructive action. It is visible while it is mounted. */
const ConfirmDialog = ({
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: ConfirmDialogProps) => {
  const {colors} = useTheme();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onCancel}>
      {/* A Modal is outside the gesture root, also when a sheet renders it. */}
      <InsideSheetContext value={false}>
        <ScrollView
          style={styles.scrim}
          contentContainerStyle={styles.content}
          bounces={false}
          keyboardShouldPersistTaps="handled">
          <Card style={[styles.dialog, {borderColor: colors.border}]}>
            <AppText role="heading" variant="title" isCentered>
              {title}
            </AppText>
            <AppText isMuted isCentered>
              {message}
            </AppText>
            <View style={styles.buttons}>
              <Button
                label={confirmLabel}
                variant="destructive"
                onPress={onConfirm}
              />
              <Button
                label={cancelLabel}
                variant="secondary"
                onPress={onCancel}
              />
            </View>
          </Card>
        </ScrollView>
      </InsideSheetContext>
    </Modal>
  );
};

const styles = StyleSheet.create({
  scrim: {backgroundColor: brandColors.scrim},
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 60,
  },
  dialog: {
    width: '100%',
    maxWidth: 360,
    gap: 8,
    padding: 22,
    borderWidth: 1,
    borderRadius: radii.sheet,
  },
  buttons: {gap: 8, marginTop: 12},
});

export default ConfirmDialog;
