import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import {useIsLargeText} from '../../context/useFontScale';
import AppText from '../Reusable/AppText';
import Icon, {type IconSource} from '../Reusable/Icon';

type SettingsRowContentProps = {
  icon: IconSource;
  label: string;
  value?: string;
  isValueStrong?: boolean;
};

/** The icon, label and value of a row. With large text the value goes below the label. */
const SettingsRowContent = ({
  icon,
  label,
  value,
  isValueStrong,
}: SettingsRowContentProps) => {
  const {colors} = useTheme();
  const isLargeText = useIsLargeText();

  return (
    <View style={styles.content}>
      {!isLargeText && <Icon source={icon} size={20} color={colors.accent} />}
      <View style={[styles.texts, !isLargeText && styles.textsInLine]}>
        <AppText>{label}</AppText>
        {value !== undefined && (
          <AppText
            variant={isValueStrong ? 'bodyStrong' : 'body'}
            isMuted={!isValueStrong}
            isNumeric
            style={styles.value}>
            {value}
          </AppText>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  texts: {flex: 1},
  textsInLine: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 12,
  },
  value: {flexShrink: 0},
});

export default SettingsRowContent;
