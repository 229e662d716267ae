import {StyleSheet, View} from 'react-native';
import {brandColors} from '../../assets/colors/colors';
import {MIN_TOUCH_SIZE, radii} from '../../assets/tokens';
import {useIsLargeText} from '../../context/useFontScale';
import AppText from '../Reusable/AppText';
import Touchable from '../Reusable/Touchable';

const TRACK_PADDING = 3;

type SegmentedControlProps<Value> = {
  segments: {value: Value; label: string}[];
  selectedValue: Value;
  onChange(value: Value): void;
};

/** Drawn on the header gradient. */
const SegmentedControl = <Value extends string>({
  segments,
  selectedValue,
  onChange,
}: SegmentedControlProps<Value>) => {
  const isLargeText = useIsLargeText();

  return (
    <View role="tablist" style={[styles.track, !isLargeText && styles.row]}>
      {segments.map(({value, label}) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(value)}
            style={[
              styles.segment,
              !isLargeText && styles.equalWidth,
              isSelected && styles.selected,
            ]}>
            <AppText
              variant={isLargeText ? 'smallStrong' : 'bodyStrong'}
              isCentered
              color={isSelected ? brandColors.headerEnd : brandColors.onHeader}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  track: {
    padding: TRACK_PADDING,
    borderRadius: radii.button,
    backgroundColor: brandColors.onHeaderTint,
  },
  row: {flexDirection: 'row'},
  segment: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    borderRadius: radii.button - TRACK_PADDING,
  },
  equalWidth: {flex: 1},
  selected: {backgroundColor: brandColors.onHeader},
});

export default SegmentedControl;
