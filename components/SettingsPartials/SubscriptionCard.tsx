import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {shallowEqual} from 'react-redux';
import {SCREEN_MARGIN} from '../../assets/tokens';
import {useServices} from '../../context/ServicesContext';
import {useIsLargeText} from '../../context/useFontScale';
import {useStoreSelector} from '../../redux/hooks/storeHooks';
import {selectAccess} from '../../redux/slices/entitlementSlice';
import {openLink} from '../../utils/openLink';
import AppText from '../Reusable/AppText';
import Button from '../Reusable/Button';
import Card from '../Reusable/Card';
import {useAccessSummary} from './useAccessSummary';

const SubscriptionCard = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {billing} = useServices();
  const isLargeText = useIsLargeText();
  const access = useStoreSelector(selectAccess, shallowEqual);
  const {title, detail} = useAccessSummary(access);

  return (
    <Card style={[styles.card, !isLargeText && styles.inLine]}>
      <View style={styles.texts}>
        <AppText variant="heading">{title}</AppText>
        <AppText variant="small" isMuted>
          {detail}
        </AppText>
      </View>
      {access.kind === 'subscription' ? (
        <Button
          label={t('settings.subscription.manage')}
          variant="secondary"
          isCompact
          onPress={() => openLink(billing.managementUrl)}
        />
      ) : (
        <Button
          label={t('settings.subscription.seePlans')}
          isCompact
          onPress={() => navigation.navigate('Paywall')}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    gap: 12,
    marginHorizontal: SCREEN_MARGIN,
    paddingHorizontal: 16,
    paddingVertical: 14,
  },
  inLine: {flexDirection: 'row', alignItems: 'center'},
  texts: {flexGrow: 1, flexShrink: 1, gap: 1},
});

export default SubscriptionCard;
