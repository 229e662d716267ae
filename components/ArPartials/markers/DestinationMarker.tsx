import {getPlateText} from '../../../domain/address/addressText';
import type {Guidance} from '../hooks/useGuidance';
import EdgeArrow from './EdgeArrow';
import PlateMarker from './PlateMarker';

type DestinationMarkerProps = {
  guidance: Guidance;
  /** False for a destination outside the loaded tiles, or from the geocoder. */
  hasLabel: boolean;
};

const DestinationMarker = ({
  guidance: {destination, bearing, anchor},
  hasLabel,
}: DestinationMarkerProps) => {
  const plateText =
    destination.kind === 'address' ? getPlateText(destination.address) : '';

  return (
    <>
      {!hasLabel && (
        <PlateMarker
          {...anchor}
          text={plateText}
          variant="highlight"
          plateHeight={44}
          stemLength={14}
          fade="in"
        />
      )}
      {bearing?.edge && <EdgeArrow edge={bearing.edge} plateText={plateText} />}
    </>
  );
};

export default DestinationMarker;
