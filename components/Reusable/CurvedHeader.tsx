import BackIcon from 'lucide-static/icons/chevron-left.svg';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {brandColors} from '../../assets/colors/colors';
import {SCREEN_MARGIN} from '../../assets/tokens';
import {useIsLargeText} from '../../context/useFontScale';
import AppText from './AppText';
import CurvedBackground, {CURVE_HEIGHT} from './CurvedBackground';
import IconButton from './IconButton';

/** How far the next card reaches into the header. */
const CARD_OVERLAP = 36;

type CurvedHeaderProps = {
  title: string;
  /** Omitted with large text. */
  subtitle?: string;
  onBack?(): void;
  /** Shown right of the title. */
  accessory?: ReactNode;
  /** Makes the next sibling, a card, overlap the curve. */
  hasOverlappingCard?: boolean;
  children?: ReactNode;
};

const CurvedHeader = ({
  title,
  subtitle,
  onBack,
  accessory,
  hasOverlappingCard,
  children,
}: CurvedHeaderProps) => {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();

  return (
    <View
      style={[
        styles.header,
        hasOverlappingCard && styles.overlapped,
        {paddingTop: insets.top + 16},
      ]}>
      <CurvedBackground />
      <View style={styles.titleRow}>
        {onBack && (
          <IconButton
            icon={BackIcon}
            label={t('common.back')}
            onPress={onBack}
            color={brandColors.onHeader}
            backgroundColor={brandColors.onHeaderTint}
          />
        )}
        <View style={styles.titles}>
          <AppText
            role="heading"
            variant={onBack ? 'title' : 'display'}
            color={brandColors.onHeader}>
            {title}
          </AppText>
          {subtitle && !isLargeText ? (
            <AppText variant="small" color={brandColors.onHeader}>
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {accessory}
      </View>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    gap: 14,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: CURVE_HEIGHT + 16,
  },
  overlapped: {paddingBottom: CARD_OVERLAP + 22, marginBottom: -CARD_OVERLAP},
  titleRow: {flexDirection: 'row', alignItems: 'center', gap: 12},
  titles: {flex: 1},
});

export default CurvedHeader;
