import AutoIcon from 'lucide-static/icons/crosshair.svg';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {cameraColors} from '../../../assets/colors/colors';
import {radii} from '../../../assets/tokens';
import {useIsLargeText} from '../../../context/useFontScale';
import {MAX_RANGE_M, MIN_RANGE_M} from '../../../domain/rangeLimits';
import {
  useStoreDispatch,
  useStoreSelector,
} from '../../../redux/hooks/storeHooks';
import {
  resumeAutoRanging,
  setManualDistance,
} from '../../../redux/slices/arSlice';
import {useDistanceFormatter} from '../../../utils/useDistanceFormatter';
import AppText from '../../Reusable/AppText';
import ValueSlider from '../../Reusable/ValueSlider';
import {PANEL_BORDER} from './Panel';
import ToggleButton from './ToggleButton';

type RangeControlProps = {
  /** The target's distance. Undefined disables the control. */
  targetDistanceM?: number;
  isCompact: boolean;
};

const RangeControl = ({targetDistanceM, isCompact}: RangeControlProps) => {
  const {t} = useTranslation();
  const dispatch = useStoreDispatch();
  const formatDistance = useDistanceFormatter();
  const isLargeText = useIsLargeText();
  const isAuto = useStoreSelector(state => state.ar.ranging === 'auto');
  const manualDistanceM = useStoreSelector(state => state.ar.manualDistanceM);
  const disabled = targetDistanceM === undefined;
  const distanceM =
    isAuto && !disabled ? Math.round(targetDistanceM) : manualDistanceM;

  return (
    <View style={[styles.control, !isCompact && styles.padded]}>
      <View
        style={[styles.distance, disabled && styles.disabled]}
        aria-disabled={disabled}>
        {!isLargeText && (
          <AppText
            variant="bodyStrong"
            isNumeric
            style={styles.value}
            aria-hidden>
            {formatDistance(distanceM)}
          </AppText>
        )}
        <View style={styles.slider}>
          <ValueSlider
            label={t('camera.controls.distance')}
            value={distanceM}
            valueText={formatDistance(distanceM)}
            min={MIN_RANGE_M}
            max={MAX_RANGE_M}
            step={1}
            disabled={disabled}
            onChange={value => dispatch(setManualDistance(value))}
          />
        </View>
      </View>
      <ToggleButton
        label={t('camera.controls.auto')}
        icon={isLargeText ? AutoIcon : undefined}
        isOn={isAuto}
        offColor={cameraColors.accentTint}
        disabled={disabled}
        onPress={() =>
          dispatch(isAuto ? setManualDistance(distanceM) : resumeAutoRanging())
        }
      />
    </View>
  );
};

const styles = StyleSheet.create({
  control: {
    ...PANEL_BORDER,
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.pill,
    backgroundColor: cameraColors.surface,
  },
  padded: {padding: 3},
  distance: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 12,
    paddingRight: 10,
  },
  disabled: {opacity: 0.45},
  value: {minWidth: 56},
  slider: {flex: 1},
});

export default RangeControl;
