import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useIsLargeText} from '../../context/useFontScale';
import {getAddressTitle} from '../../domain/address/addressText';
import {getVectorBearingDeg} from '../../domain/geo/angles';
import type {LocalPoint} from '../../domain/geo/localFrame';
import type {SearchOutcome} from '../../domain/search/searchAddresses';
import {useAnnouncement} from '../../utils/useAnnouncement';
import {useStartGuidance} from '../ArPartials/useStartGuidance';
import AppText from '../Reusable/AppText';
import Divider from '../Reusable/Divider';
import NoMatchNotice from './NoMatchNotice';
import ResultRow, {getPlateColumnWidth} from './ResultRow';

type ResultListProps = {
  query: string;
  outcome: SearchOutcome;
  /** The user's current position, in the frame of the results' anchors. */
  viewer: LocalPoint;
  facingDeg: number | null;
};

const ResultList = ({
  query,
  outcome: {kind, results},
  viewer,
  facingDeg,
}: ResultListProps) => {
  const {t} = useTranslation();
  const isLargeText = useIsLargeText();
  const startGuidance = useStartGuidance();
  const hasMatch = kind !== 'closest' && results.length > 0;
  // In large text the heading would push the first match behind the keyboard.
  const hasHeading = results.length > 0 && !(isLargeText && hasMatch);
  const plateColumnWidth = getPlateColumnWidth(
    results.map(({address}) => address),
  );
  useAnnouncement(
    hasMatch
      ? t('find.firstResult', {address: getAddressTitle(results[0].address)})
      : t('find.noMatch.title', {query}),
  );

  return (
    <>
      {!hasMatch && (
        <NoMatchNotice query={query} hasClosestNumbers={results.length > 0} />
      )}
      {hasHeading && (
        <AppText
          role="heading"
          variant="smallStrong"
          isMuted
          style={styles.heading}>
          {t(`find.sections.${kind}`)}
        </AppText>
      )}
      {results.map(({addressPointId, address, anchor}, index) => {
        const east = anchor.east - viewer.east;
        const north = anchor.north - viewer.north;
        // Keyed by index, so that a keystroke updates the rows and mounts none.
        return (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            <ResultRow
              address={address}
              distanceM={Math.hypot(east, north)}
              bearingDeg={getVectorBearingDeg(east, north)}
              facingDeg={facingDeg}
              plateColumnWidth={plateColumnWidth}
              onPress={() =>
                startGuidance({kind: 'address', address, addressPointId})
              }
            />
          </Fragment>
        );
      })}
    </>
  );
};

const styles = StyleSheet.create({heading: {marginTop: 12, marginBottom: 2}});

export default ResultList;
