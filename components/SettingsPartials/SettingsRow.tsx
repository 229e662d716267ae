import ChevronIcon from 'lucide-static/icons/chevron-right.svg';
import ExternalLinkIcon from 'lucide-static/icons/external-link.svg';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import Icon, {type IconSource} from '../Reusable/Icon';
import Touchable from '../Reusable/Touchable';
import SettingsRowContent from './SettingsRowContent';

type SettingsRowProps = {
  icon: IconSource;
  label: string;
  value?: string;
  onPress(): void;
  /** The row leaves the app. */
  isLink?: boolean;
  isBusy?: boolean;
  disabled?: boolean;
};

const SettingsRow = ({
  icon,
  label,
  value,
  onPress,
  isLink,
  isBusy,
  disabled,
}: SettingsRowProps) => {
  const {colors} = useTheme();

  return (
    <Touchable
      role={isLink ? 'link' : 'button'}
      aria-label={value === undefined ? label : `${label}, ${value}`}
      aria-busy={isBusy}
      disabled={disabled}
      onPress={onPress}
      style={styles.row}>
      <SettingsRowContent icon={icon} label={label} value={value} />
      {isBusy ? (
        <ActivityIndicator color={colors.accent} />
      ) : (
        <Icon
          source={isLink ? ExternalLinkIcon : ChevronIcon}
          size={18}
          color={colors.textMuted}
        />
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 10,
  },
});

export default SettingsRow;
