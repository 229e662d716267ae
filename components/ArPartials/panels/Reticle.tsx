import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';
import {brandColors, cameraColors} from '../../../assets/colors/colors';
import {useStoreSelector} from '../../../redux/hooks/storeHooks';
import Touchable from '../../Reusable/Touchable';

export const RETICLE_SIZE = 64;

const CORNERS_PATH =
  'M4 20v-8a8 8 0 0 1 8-8h8M44 4h8a8 8 0 0 1 8 8v8M60 44v8a8 8 0 0 1-8 8h-8M20 60h-8a8 8 0 0 1-8-8v-8';

type ReticleProps = {disabled: boolean; onPress(): void};

const Reticle = ({disabled, onPress}: ReticleProps) => {
  const {t} = useTranslation();
  const isSheetOpen = useStoreSelector(state => state.sheet.isOpen);
  if (isSheetOpen) {
    return null;
  }

  return (
    <Touchable
      accessibilityLabel={t('camera.target.openDetail')}
      disabled={disabled}
      onPress={onPress}
      style={styles.reticle}>
      <Svg
        width={RETICLE_SIZE}
        height={RETICLE_SIZE}
        fill="none"
        strokeLinecap="round">
        {/* The dark outline keeps it visible on a white wall. */}
        <Path d={CORNERS_PATH} stroke={brandColors.scrim} strokeWidth={5} />
        <Path d={CORNERS_PATH} stroke={cameraColors.text} strokeWidth={3} />
        <Circle
          cx={32}
          cy={32}
          r={3.5}
          fill={cameraColors.text}
          stroke={brandColors.scrim}
        />
      </Svg>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  reticle: {
    position: 'absolute',
    left: '50%',
    top: '50%',
    marginLeft: -RETICLE_SIZE / 2,
    marginTop: -RETICLE_SIZE / 2,
  },
});

export default memo(Reticle);
