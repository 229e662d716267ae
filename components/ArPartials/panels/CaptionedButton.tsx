import {StyleSheet, View} from 'react-native';
import {cameraColors} from '../../../assets/colors/colors';
import {radii} from '../../../assets/tokens';
import AppText from '../../Reusable/AppText';
import Icon, {type IconSource} from '../../Reusable/Icon';
import Touchable from '../../Reusable/Touchable';
import {PANEL_BORDER} from './Panel';

type CaptionedButtonProps = {
  icon: IconSource;
  label: string;
  hasCaption: boolean;
  isHighlighted?: boolean;
  /** Undefined disables the button. */
  onPress?(): void;
};

const CaptionedButton = ({
  icon,
  label,
  hasCaption,
  isHighlighted,
  onPress,
}: CaptionedButtonProps) => (
  <Touchable
    accessibilityLabel={label}
    disabled={!onPress}
    onPress={() => onPress?.()}
    style={styles.button}>
    <View style={[styles.circle, isHighlighted && styles.highlighted]}>
      <Icon
        source={icon}
        size={24}
        color={isHighlighted ? cameraColors.onAccent : cameraColors.text}
      />
    </View>
    {hasCaption && (
      <AppText variant="captionStrong" numberOfLines={1}>
        {label}
      </AppText>
    )}
  </Touchable>
);

const styles = StyleSheet.create({
  button: {width: 104, alignItems: 'center', gap: 3},
  circle: {
    ...PANEL_BORDER,
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: cameraColors.surface,
  },
  highlighted: {backgroundColor: cameraColors.accent},
});

export default CaptionedButton;
