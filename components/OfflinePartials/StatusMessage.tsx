import {StyleSheet, View} from 'react-native';
import {radii} from '../../assets/tokens';
import {useTheme} from '../../context/ThemeContext';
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

  return (
    <View style={styles.message}>
      <View style={[styles.badge, {backgroundColor: colors[`${tone}Tint`]}]}>
        <Icon source={icon} size={30} color={colors[tone]} />
      </View>
      <AppText role="heading" variant="heading" isCentered>
        {title}
      </AppText>
      <AppText isMuted isCentered>
        {message}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  message: {gap: 4, paddingVertical: 4},
  badge: {
    alignSelf: 'center',
    padding: 17,
    marginBottom: 8,
    borderRadius: radii.pill,
  },
});

export default StatusMessage;
