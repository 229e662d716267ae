import BookmarkIcon from 'lucide-static/icons/bookmark.svg';
import ImageIcon from 'lucide-static/icons/image.svg';
import InfinityIcon from 'lucide-static/icons/infinity.svg';
import MemoIcon from 'lucide-static/icons/message-square-text.svg';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import AppText from '../Reusable/AppText';
import Icon from '../Reusable/Icon';
import IconBadge from '../Reusable/IconBadge';

const FEATURES = [
  {name: 'unlimitedAr', icon: InfinityIcon},
  {name: 'bookmarks', icon: BookmarkIcon},
  {name: 'memos', icon: MemoIcon},
  {name: 'sharing', icon: ImageIcon},
] as const;

type FeatureListProps = {isCompact: boolean};

const FeatureList = ({isCompact}: FeatureListProps) => {
  const {t} = useTranslation();
  const {colors} = useTheme();

  return (
    <View style={styles.list}>
      {FEATURES.map(({name, icon}) => (
        <View key={name} style={styles.row}>
          {isCompact ? (
            <Icon source={icon} size={20} color={colors.accent} />
          ) : (
            <IconBadge icon={icon} size={34} borderRadius={10} />
          )}
          <AppText variant={isCompact ? 'smallStrong' : 'bodyStrong'}>
            {t(`paywall.features.${name}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  list: {gap: 10, marginVertical: 6, paddingHorizontal: 6},
  row: {flexDirection: 'row', alignItems: 'center', gap: 12},
});

export default FeatureList;
