import SelectedIcon from 'lucide-static/icons/circle-check.svg';
import UnselectedIcon from 'lucide-static/icons/circle.svg';
import {useTheme} from '../../context/ThemeContext';
import Icon from './Icon';

type RadioIconProps = {isSelected: boolean};

const RadioIcon = ({isSelected}: RadioIconProps) => {
  const {colors} = useTheme();

  return (
    <Icon
      source={isSelected ? SelectedIcon : UnselectedIcon}
      size={26}
      color={isSelected ? colors.accent : colors.textMuted}
    />
  );
};

export default RadioIcon;
