import type {FC} from 'react';
import {View} from 'react-native';
import type {SvgProps} from 'react-native-svg';
import {useTheme} from '../../context/ThemeContext';

/** The default export of a file in `lucide-static/icons/`. */
export type IconSource = FC<SvgProps>;

type IconProps = {source: IconSource; size?: number; color?: string};

const Icon = ({source: Source, size = 22, color}: IconProps) => {
  const {colors} = useTheme();

  return (
    <View aria-hidden>
      <Source width={size} height={size} color={color ?? colors.text} />
    </View>
  );
};

export default Icon;
