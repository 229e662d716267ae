import {StyleSheet, View} from 'react-native';
import {radii} from '../../assets/tokens';
import {useTheme} from '../../context/ThemeContext';
import {useIsLargeText} from '../../context/useFontScale';
import AppText from '../Reusable/AppText';
import Icon, {type IconSource} from '../Reusable/Icon';
import Touchable from '../Reusable/Touchable';

type ExportOptionProps = {
  icon: IconSource;
  title: string;
  description: string;
  onPress(): void;
};

const ExportOption = ({
  icon,
  title,
  description,
  onPress,
}: ExportOptionProps) => {
  const {colors} = useTheme();
  const isLargeText = useIsLargeText();

  return (
    <Touchable
      onPress={onPress}
      style={[styles.option, {backgroundColor: colors.accentTint}]}>
      {!isLargeText && <Icon source={icon} size={28} color={colors.accent} />}
      <View style={styles.texts}>
        <AppText variant="heading">{title}</AppText>
        <AppText variant="small" isMuted>
          {description}
        </AppText>
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
    marginTop: 12,
    padding: 16,
    borderRadius: radii.card,
  },
  texts: {flex: 1},
});

export default ExportOption;
