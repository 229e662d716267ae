import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import Icon, {type IconSource} from './Icon';

type IconBadgeProps = {
  icon: IconSource;
  size: number;
  /** Defaults to a circle. */
  borderRadius?: number;
};

/** A decorative icon on a tint of the accent colour. */
const IconBadge = ({icon, size, borderRadius = size / 2}: IconBadgeProps) => {
  const {colors} = useTheme();
  const backgroundColor = colors.accentTint;

  return (
    <View
      style={[
        styles.badge,
        {width: size, height: size, borderRadius, backgroundColor},
      ]}>
      <Icon source={icon} size={Math.max(20, size / 2)} color={colors.accent} />
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {alignItems: 'center', justifyContent: 'center'},
});

export default IconBadge;
