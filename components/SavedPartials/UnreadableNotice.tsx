import WarningIcon from 'lucide-static/icons/triangle-alert.svg';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {radii, SCREEN_MARGIN} from '../../assets/tokens';
import {useTheme} from '../../context/ThemeContext';
import {useStoreSelector} from '../../redux/hooks/storeHooks';
import AppText from '../Reusable/AppText';
import Icon from '../Reusable/Icon';

/** Reports the stored rows that could not be decoded, if there are any. */
const UnreadableNotice = () => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const count = useStoreSelector(
    state => state.bookmarks.unreadableCount + state.memos.unreadableCount,
  );

  return (
    count > 0 && (
      <View style={[styles.notice, {backgroundColor: colors.warningTint}]}>
        <Icon source={WarningIcon} size={20} color={colors.warning} />
        <AppText variant="small" color={colors.warning}>
          {t('saved.unreadable', {count})}
        </AppText>
      </View>
    )
  );
};

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: 10,
    marginHorizontal: SCREEN_MARGIN,
    marginTop: 14,
    padding: 14,
    borderRadius: radii.card,
  },
});

export default UnreadableNotice;
