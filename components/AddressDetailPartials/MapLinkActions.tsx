import MapIcon from 'lucide-static/icons/map.svg';
import StreetImageryIcon from 'lucide-static/icons/person-standing.svg';
import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';
import {
  createAppleMapsUrl,
  createGeoUri,
  createStreetImageryUrl,
  createWebMapUrl,
} from '../../domain/links/mapLinks';
import type {Coordinates} from '../../models/coordinates';
import {openLink} from '../../utils/openLink';
import RoundAction from './RoundAction';

type MapLinkActionsProps = {
  position: Coordinates;
  /** Sent to the map app, so never the text of a note or memo. */
  pinLabel: string;
};

const MapLinkActions = ({position, pinLabel}: MapLinkActionsProps) => {
  const {t} = useTranslation();
  const createMapAppUrl = Platform.select({
    ios: createAppleMapsUrl,
    android: createGeoUri,
    default: createWebMapUrl,
  });

  return (
    <>
      <RoundAction
        icon={MapIcon}
        label={t('address.openMapApp')}
        onPress={() => openLink(createMapAppUrl(position, pinLabel))}
      />
      <RoundAction
        icon={StreetImageryIcon}
        label={t('address.streetImagery')}
        onPress={() => openLink(createStreetImageryUrl(position))}
      />
    </>
  );
};

export default MapLinkActions;
