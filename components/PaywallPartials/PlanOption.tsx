import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {brandColors} from '../../assets/colors/colors';
import {radii, shadows} from '../../assets/tokens';
import {useServices} from '../../context/ServicesContext';
import {useTheme} from '../../context/ThemeContext';
import {useIsLargeText} from '../../context/useFontScale';
import {getPricePerMonth} from '../../domain/entitlement/pricing';
import type {Product} from '../../models/entitlement';
import AppText from '../Reusable/AppText';
import RadioIcon from '../Reusable/RadioIcon';
import Touchable from '../Reusable/Touchable';

export const PLAN_OPTION_HEIGHT = 74;

type PlanOptionProps = {
  product: Product;
  savingPercent: number | null;
  isSelected: boolean;
  disabled: boolean;
  onSelect(): void;
};

const PlanOption = ({
  product,
  savingPercent,
  isSelected,
  disabled,
  onSelect,
}: PlanOptionProps) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const isLargeText = useIsLargeText();
  // The store formats its prices for the device's region, not for the app's language.
  const deviceLocales = useServices().systemSettings.getLanguageTags();
  const pricePerMonth = getPricePerMonth(product)?.toLocaleString(
    deviceLocales,
    {
      style: 'currency',
      currency: product.currency,
      currencyDisplay: 'narrowSymbol',
    },
  );
  const borderColor = isSelected ? colors.accent : colors.surface;

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={disabled}
      onPress={onSelect}
      style={[
        styles.option,
        !isLargeText && styles.inLine,
        {borderColor, backgroundColor: colors.surface},
      ]}>
      <RadioIcon isSelected={isSelected} />
      <View style={styles.texts}>
        <View style={styles.nameRow}>
          <AppText variant="heading">
            {t(`paywall.plans.${product.id}.name`)}
          </AppText>
          {savingPercent !== null && (
            <View style={styles.badge}>
              <AppText variant="captionStrong" color={brandColors.onHighlight}>
                {t('paywall.saving', {percent: savingPercent})}
              </AppText>
            </View>
          )}
        </View>
        <AppText variant="small" isMuted>
          {product.id === 'yearly' && pricePerMonth
            ? t('paywall.pricePerMonth', {price: pricePerMonth})
            : t(`paywall.plans.${product.id}.period`)}
        </AppText>
      </View>
      <AppText variant="heading" style={styles.price}>
        {product.displayPrice}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  option: {
    minHeight: PLAN_OPTION_HEIGHT,
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderWidth: 2,
    borderRadius: radii.card,
    boxShadow: shadows.card,
  },
  inLine: {flexDirection: 'row', alignItems: 'center'},
  texts: {flexGrow: 1, flexShrink: 1, gap: 1},
  nameRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
  },
  badge: {
    flexShrink: 1,
    paddingHorizontal: 9,
    paddingVertical: 2,
    borderRadius: radii.card,
    backgroundColor: brandColors.highlight,
  },
  price: {flexShrink: 0, fontWeight: '800'},
});

export default PlanOption;
