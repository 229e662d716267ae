import CloseIcon from 'lucide-static/icons/x.svg';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {brandColors} from '../../assets/colors/colors';
import {SCREEN_MARGIN} from '../../assets/tokens';
import {useIsLargeText} from '../../context/useFontScale';
import AppText from '../Reusable/AppText';
import CurvedBackground, {CURVE_HEIGHT} from '../Reusable/CurvedBackground';
import IconButton from '../Reusable/IconButton';
import NumberPlate from '../Reusable/NumberPlate';

type PaywallHeaderProps = {isCompact: boolean; onClose(): void};

const PaywallHeader = ({isCompact, onClose}: PaywallHeaderProps) => {
  const {t} = useTranslation();
  const isLargeText = useIsLargeText();
  const plateHeight = isCompact ? 48 : 64;
  const padding = {
    paddingTop: isCompact ? 10 : 32,
    paddingBottom: CURVE_HEIGHT + (isCompact ? 6 : 24),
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
        style={styles.close}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  header: {alignItems: 'center', gap: 6, paddingHorizontal: SCREEN_MARGIN},
  plates: {flexDirection: 'row', alignItems: 'center', gap: 6, marginBottom: 4},
  close: {position: 'absolute', top: 12, right: SCREEN_MARGIN},
});

export default PaywallHeader;
