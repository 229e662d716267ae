import NoMatchIcon from 'lucide-static/icons/search-x.svg';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {radii} from '../../assets/tokens';
import {useTheme} from '../../context/ThemeContext';
import {useIsLargeText} from '../../context/useFontScale';
import AppText from '../Reusable/AppText';
import Icon from '../Reusable/Icon';

type NoMatchNoticeProps = {query: string; hasClosestNumbers: boolean};

/** Compact, so that the closest numbers stay in view above the keyboard. */
const NoMatchNotice = ({query, hasClosestNumbers}: NoMatchNoticeProps) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const isLargeText = useIsLargeText();

  return (
    <View style={[styles.notice, {backgroundColor: colors.warningTint}]}>
      {!isLargeText && <Icon source={NoMatchIcon} color={colors.warning} />}
      <View style={styles.text}>
        <AppText
          variant={isLargeText ? 'captionStrong' : 'bodyStrong'}
          numberOfLines={isLargeText ? undefined : 2}>
          {t('find.noMatch.title', {query})}
        </AppText>
        {!(isLargeText && hasClosestNumbers) && (
          <AppText variant="small">
            {t(
              hasClosestNumbers
                ? 'find.noMatch.withClosest'
                : 'find.noMatch.withoutClosest',
            )}
          </AppText>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: 10,
    marginTop: 6,
    padding: 12,
    borderRadius: radii.card,
  },
  text: {flex: 1, gap: 2},
});

export default NoMatchNotice;
