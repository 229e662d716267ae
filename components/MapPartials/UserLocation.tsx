import {memo, useId} from 'react';
import Svg, {Circle, Defs, Path, RadialGradient, Stop} from 'react-native-svg';
import {getMapColors} from '../../assets/colors/mapColors';
import {degreesToRadians} from '../../domain/geo/angles';

const CONE_LENGTH = 56;
const CONE_HALF_ANGLE_RAD = degreesToRadians(28);
const CONE_X = CONE_LENGTH * Math.sin(CONE_HALF_ANGLE_RAD);
const CONE_Y = -CONE_LENGTH * Math.cos(CONE_HALF_ANGLE_RAD);
const CONE_PATH = `M0 0L${-CONE_X} ${CONE_Y}A${CONE_LENGTH} ${CONE_LENGTH} 0 0 1 ${CONE_X} ${CONE_Y}Z`;
const SIZE = 2 * CONE_LENGTH;

type UserLocationProps = {hasCone: boolean; isDark: boolean};

/** The user's dot, in the centre, with the facing cone pointing up. */
const UserLocation = ({hasCone, isDark}: UserLocationProps) => {
  const colors = getMapColors(isDark);
  const gradientId = useId();

  return (
    <Svg
      width={SIZE}
      height={SIZE}
      viewBox={`${-CONE_LENGTH} ${-CONE_LENGTH} ${SIZE} ${SIZE}`}
      aria-hidden>
      <Defs>
        <RadialGradient
          id={gradientId}
          gradientUnits="userSpaceOnUse"
          cx="0"
          cy="0"
          r={CONE_LENGTH}>
          <Stop offset={0.15} stopColor={colors.user} stopOpacity={0.7} />
          <Stop offset={1} stopColor={colors.user} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      {hasCone && (
        <Path testID="facing-cone" d={CONE_PATH} fill={`url(#${gradientId})`} />
      )}
      <Circle r={12} fill={colors.user} opacity={0.18} />
      <Circle
        r={6.5}
        fill={colors.user}
        stroke={colors.markerOutline}
        strokeWidth={2.5}
      />
    </Svg>
  );
};

export default memo(UserLocation);
