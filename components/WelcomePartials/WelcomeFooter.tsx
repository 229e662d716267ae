import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {radii} from '../../assets/tokens';
import Button from '../Reusable/Button';
import {WELCOME_MARGIN} from './WelcomePage';

type WelcomeFooterProps = {
  buttonLabel: string;
  onPress(): void;
  isBusy?: boolean;
  /** Without one, the button takes the whole width. */
  indicator?: ReactNode;
};

const WelcomeFooter = ({
  buttonLabel,
  onPress,
  isBusy,
  indicator,
}: WelcomeFooterProps) => {
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.footer, {paddingBottom: insets.bottom + 16}]}>
      {indicator}
      <Button
        label={buttonLabel}
        variant="onHeader"
        isBusy={isBusy}
        onPress={onPress}
        style={[styles.button, !indicator && styles.wideButton]}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 12,
    paddingTop: 12,
    paddingHorizontal: WELCOME_MARGIN,
  },
  button: {minWidth: 120, flexShrink: 1, borderRadius: radii.pill},
  wideButton: {flexGrow: 1},
});

export default WelcomeFooter;
