import {StyleSheet, View} from 'react-native';
import {radii} from '../../assets/tokens';
import {useTheme} from '../../context/ThemeContext';
import {useIsLargeText} from '../../context/useFontScale';
import AppText from '../Reusable/AppText';
import Icon, {type IconSource} from '../Reusable/Icon';
import Touchable from '../Reusable/Touchable';

type RoundActionProps = {icon: IconSource; label: string; onPress(): void};

/** A round icon above its caption; beside it with large text. */
const RoundAction = ({icon, label, onPress}: RoundActionProps) => {
  const {colors} = useTheme();
  const isLargeText = useIsLargeText();

  return (
    <Touchable
      accessibilityLabel={label.replace('\n', ' ')}
      onPress={onPress}
      style={isLargeText ? styles.row : styles.column}>
      <View style={[styles.circle, {backgroundColor: colors.background}]}>
        <Icon source={icon} color={colors.accent} />
      </View>
      <AppText variant="captionStrong" isCentered={!isLargeText}>
        {label}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  column: {flex: 1, alignItems: 'center', gap: 6},
  row: {flexDirection: 'row', alignItems: 'center', gap: 12},
  circle: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});

export default RoundAction;
