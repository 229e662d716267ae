import {StyleSheet, View} from 'react-native';
import {radii} from '../../assets/tokens';
import {useTheme} from '../../context/ThemeContext';
import {useIsLargeText} from '../../context/useFontScale';
import AppText from '../Reusable/AppText';
import Icon, {type IconSource} from '../Reusable/Icon';

type StatusMessageProps = {
  icon: IconSource;
  tone: 'accent' | 'success' | 'warning' | 'error';
  title: string;
  message: string;
};

const StatusMessage = ({icon, tone, title, message}: StatusMessageProps) => {
  const {colors} = useTheme();
  const isLargeText = useIsLargeText();

  return (
    <View accessible style={styles.row}>
      {!isLargeText && (
        <View style={[styles.badge, {backgroundColor: colors[`${tone}Tint`]}]}>
          <Icon source={icon} size={26} color={colors[tone]} />
        </View>
      )}
      <View style={styles.texts}>
        <AppText variant="heading">{title}</AppText>
        <AppText variant="small" isMuted>
          {message}
        </AppText>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 14},
  badge: {padding: 15, borderRadius: radii.card},
  texts: {flex: 1, gap: 2},
});

export default StatusMessage;
