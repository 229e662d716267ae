import CloseIcon from 'lucide-static/icons/x.svg';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import {brandColors} from '../../assets/colors/colors';
import {SCREEN_MARGIN} from '../../assets/tokens';
import {useIsLargeText} from '../../context/useFontScale';
import AppText from '../Reusable/AppText';
import CurvedBackground, {CURVE_HEIGHT} from '../Reusable/CurvedBackground';
import IconButton from '../Reusable/IconButton';
import NumberPlate from '../Reusable/NumberPlate';

/** On a shorter screen the header shrinks, so that the plans begin in view. */
const MIN_TALL_SCREEN_HEIGHT = 800;

type PaywallHeaderProps = {onClose(): void};

const PaywallHeader = ({onClose}: PaywallHeaderProps) => {
  const {t} = useTranslation();
  const isLargeText = useIsLargeText();
  const insets = useSafeAreaInsets();
  const isTall = useSafeAreaFrame().height >= MIN_TALL_SCREEN_HEIGHT;
  const plateHeight = isTall ? 64 : 48;
  const padding = {
    paddingTop: insets.top + (isTall ? 32 : 10),
    paddingBottom: CURVE_HEIGHT + (isTall ? 24 : 6),
  };

  return (
    <View style={[styles.header, padding]}>
      <CurvedBackground />
      <View aria-hidden style={styles.plates}>
        <NumberPlate text="15" height={plateHeight * 0.55} />
        <NumberPlate text="17" height={plateHeight} variant="target" />
        <NumberPlate text="19" height={plateHeight * 0.55} />
      </View>
      <AppText
        role="heading"
        variant="display"
        color={brandColors.onHeader}
        isCentered>
        {t('paywall.title')}
      </AppText>
      {!isLargeText && (
        <AppText color={brandColors.onHeader} isCentered>
          {t('paywall.subtitle')}
        </AppText>
      )}
      <IconButton
        icon={CloseIcon}
        label={t('common.close')}
        onPress={onClose}
        color={brandColors.onHeader}
        backgroundColor={brandColors.onHeaderTint}
        style={[styles.close, {top: insets.top + 12}]}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  header: {alignItems: 'center', gap: 6, paddingHorizontal: SCREEN_MARGIN},
  plates: {flexDirection: 'row', alignItems: 'center', gap: 6, marginBottom: 4},
  close: {position: 'absolute', right: SCREEN_MARGIN},
});

export default PaywallHeader;
