import DeleteIcon from 'lucide-static/icons/trash-2.svg';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {brandColors} from '../../assets/colors/colors';
import {useIsLargeText} from '../../context/useFontScale';
import AppText from '../Reusable/AppText';
import Icon from '../Reusable/Icon';

type SwipeDeleteBackgroundProps = {isVisible: boolean};

/** Always as wide as the row, which is how far a completed swipe moves it. */
const SwipeDeleteBackground = ({isVisible}: SwipeDeleteBackgroundProps) => {
  const {t} = useTranslation();
  const isLargeText = useIsLargeText();

  return (
    <View style={styles.container} aria-hidden>
      {isVisible && (
        <View style={styles.background}>
          <View style={styles.label}>
            <Icon source={DeleteIcon} color={brandColors.onDestructive} />
            {!isLargeText && (
              <AppText
                variant="captionStrong"
                color={brandColors.onDestructive}>
                {t('common.delete')}
              </AppText>
            )}
          </View>
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  container: {flex: 1},
  background: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    backgroundColor: brandColors.destructive,
  },
  label: {minWidth: 84, alignItems: 'center', gap: 2},
});

export default SwipeDeleteBackground;
