import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useServices} from '../../context/ServicesContext';
import {useStoreSelector} from '../../redux/hooks/storeHooks';
import {openLink} from '../../utils/openLink';
import Button from '../Reusable/Button';

type PaywallLinksProps = {onRestore(): void};

const PaywallLinks = ({onRestore}: PaywallLinksProps) => {
  const {t} = useTranslation();
  const {termsUrl, privacyUrl} = useServices().config;
  const operation = useStoreSelector(state => state.entitlement.storeOperation);

  return (
    <View style={styles.links}>
      <Button
        label={t('paywall.restore')}
        variant="text"
        isCompact
        isBusy={operation === 'restore'}
        disabled={operation === 'purchase'}
        onPress={onRestore}
      />
      {termsUrl !== undefined && (
        <Button
          label={t('paywall.terms')}
          variant="text"
          isCompact
          onPress={() => openLink(termsUrl)}
        />
      )}
      {privacyUrl !== undefined && (
        <Button
          label={t('paywall.privacy')}
          variant="text"
          isCompact
          onPress={() => openLink(privacyUrl)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    marginTop: -10,
  },
});

export default PaywallLinks;
