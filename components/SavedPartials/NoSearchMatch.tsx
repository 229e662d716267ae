import NoMatchIcon from 'lucide-static/icons/search-x.svg';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SCREEN_MARGIN} from '../../assets/tokens';
import AppText from '../Reusable/AppText';
import IconBadge from '../Reusable/IconBadge';

type NoSearchMatchProps = {query: string};

const NoSearchMatch = ({query}: NoSearchMatchProps) => {
  const {t} = useTranslation();

  return (
    <View style={styles.container} aria-live="polite">
      <View style={styles.badge}>
        <IconBadge icon={NoMatchIcon} size={64} />
      </View>
      <AppText variant="heading" isCentered>
        {t('saved.noMatch', {query: query.trim()})}
      </AppText>
      <AppText isMuted isCentered>
        {t('saved.noMatchHint')}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  container: {gap: 4, padding: SCREEN_MARGIN},
  badge: {alignItems: 'center', marginVertical: 12},
});

export default NoSearchMatch;
