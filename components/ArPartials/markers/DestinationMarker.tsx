import {getPlateText} from '../../../domain/address/addressText';
import type {ActiveGuidance} from '../hooks/useGuidance';
import EdgeArrow from './EdgeArrow';
import PlateMarker from './PlateMarker';

type DestinationMarkerProps = {
  guidance: ActiveGuidance;
  /** False for a destination outside the loaded tiles, or from the geocoder. */
  hasLabel: boolean;
};

const DestinationMarker = ({
  guidance: {destination, edge, anchor},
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
      {edge && <EdgeArrow edge={edge} plateText={plateText} />}
    </>
  );
};

export default DestinationMarker;
