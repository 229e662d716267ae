import ArrowIcon from 'lucide-static/icons/arrow-right.svg';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {radii} from '../../assets/tokens';
import {useIsLargeText} from '../../context/useFontScale';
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
  const isLargeText = useIsLargeText();
  const isInLine = indicator !== undefined && !isLargeText;

  return (
    <View
      style={[
        styles.footer,
        isInLine && styles.inLine,
        {paddingBottom: insets.bottom + 16},
      ]}>
      {indicator}
      <Button
        label={buttonLabel}
        variant="onHeader"
        icon={isInLine ? ArrowIcon : undefined}
        isBusy={isBusy}
        onPress={onPress}
        style={styles.button}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  footer: {gap: 12, paddingTop: 12, paddingHorizontal: WELCOME_MARGIN},
  inLine: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  button: {
    minWidth: 128,
    flexDirection: 'row-reverse',
    borderRadius: radii.sheet,
  },
});

export default WelcomeFooter;
