import {useNavigation} from '@react-navigation/native';
import CheckIcon from 'lucide-static/icons/check.svg';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import {SCREEN_MARGIN} from '../assets/tokens';
import FeatureList from '../components/PaywallPartials/FeatureList';
import PaywallHeader from '../components/PaywallPartials/PaywallHeader';
import PaywallLinks from '../components/PaywallPartials/PaywallLinks';
import PlanSection from '../components/PaywallPartials/PlanSection';
import StoreMessage from '../components/PaywallPartials/StoreMessage';
import HeaderScrollView from '../components/Reusable/HeaderScrollView';
import NoticeCard from '../components/Reusable/NoticeCard';
import type {PlanId} from '../models/entitlement';
import {
  purchasePlan,
  restoreSubscription,
  type StoreOutcome,
} from '../redux/actions/billingActions';
import {useStoreDispatch, useStoreSelector} from '../redux/hooks/storeHooks';
import {
  selectIsSubscribed,
  type StoreOperation,
} from '../redux/slices/entitlementSlice';

/** On a shorter screen the header and the features shrink, so that Subscribe is in view. */
const MIN_REGULAR_SCREEN_HEIGHT = 800;

type Outcomes = Partial<Record<StoreOperation, StoreOutcome | null>>;

const PaywallScreen = () => {
  const {t} = useTranslation();
  const dispatch = useStoreDispatch();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isCompact = useSafeAreaFrame().height < MIN_REGULAR_SCREEN_HEIGHT;
  const isSubscribed = useStoreSelector(selectIsSubscribed);
  const isPurchasePending = useStoreSelector(
    state => state.entitlement.isPurchasePending,
  );
  // Each outcome is shown beside its own button: with large text the two are screens apart.
  const [outcomes, setOutcomes] = useState<Outcomes>(
    isPurchasePending ? {purchase: 'pending'} : {},
  );

  const handleSubscribe = async (plan: PlanId) => {
    setOutcomes({});
    setOutcomes({purchase: await dispatch(purchasePlan(plan))});
  };

  const handleRestore = async () => {
    setOutcomes({});
    setOutcomes({restore: await dispatch(restoreSubscription())});
  };

  // The key resets the scroll offset, so that the confirmation is in view.
  return (
    <HeaderScrollView key={String(isSubscribed)}>
      <PaywallHeader isCompact={isCompact} onClose={navigation.goBack} />
      <View style={[styles.content, {paddingBottom: insets.bottom + 12}]}>
        {isSubscribed ? (
          <>
            <NoticeCard
              icon={CheckIcon}
              title={t('paywall.success.title')}
              message={
                outcomes.restore === 'restored'
                  ? t('paywall.outcome.restored')
                  : t('paywall.outcome.purchased')
              }
              actionLabel={t('paywall.success.continue')}
              onAction={navigation.goBack}
            />
            <FeatureList isCompact={isCompact} />
          </>
        ) : (
          <>
            <FeatureList isCompact={isCompact} />
            <PlanSection
              message={
                outcomes.purchase && (
                  <StoreMessage outcome={outcomes.purchase} />
                )
              }
              onSubscribe={handleSubscribe}
            />
            {outcomes.restore && <StoreMessage outcome={outcomes.restore} />}
            <PaywallLinks onRestore={handleRestore} />
          </>
        )}
      </View>
    </HeaderScrollView>
  );
};

const styles = StyleSheet.create({
  content: {gap: 12, paddingTop: 12, paddingHorizontal: SCREEN_MARGIN},
});

export default PaywallScreen;
