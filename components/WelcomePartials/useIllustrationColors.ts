import {
  darkIllustrationColors,
  lightIllustrationColors,
} from '../../assets/colors/illustrationColors';
import {useTheme} from '../../context/ThemeContext';

export const useIllustrationColors = () =>
  useTheme().isDark ? darkIllustrationColors : lightIllustrationColors;
