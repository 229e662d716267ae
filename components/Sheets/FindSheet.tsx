import {useTranslation} from 'react-i18next';
import {useIsLargeText} from '../../context/useFontScale';
import {useNearbyScene} from '../../context/useNearbyScene';
import {usePositionState} from '../../context/usePosition';
import {toLocalPoint} from '../../domain/geo/localFrame';
import type {FindRequest} from '../../redux/slices/sheetSlice';
import FindStatus from '../FindPartials/FindStatus';
import NumberSearchField from '../FindPartials/NumberSearchField';
import ResultList from '../FindPartials/ResultList';
import {useAddressSearch} from '../FindPartials/useAddressSearch';
import {useFacingDeg} from '../FindPartials/useFacingDeg';
import {useLocationProblem} from '../PermissionPartials/useLocationProblem';
import Sheet from './Sheet';

const STATUS_WITHOUT_ADDRESSES = {
  waiting: 'loading',
  failed: 'loadFailed',
  ok: 'noAddresses',
} as const;

type FindSheetProps = {request: FindRequest};

const FindSheet = ({request}: FindSheetProps) => {
  const {t} = useTranslation();
  const isLargeText = useIsLargeText();
  const {scene, status} = useNearbyScene();
  const positionState = usePositionState();
  const position =
    positionState.status === 'ok' ? positionState.position : null;
  const locationProblem = useLocationProblem();
  const {facingDeg, sensorElement} = useFacingDeg(request.headingDeg);
  const {query, setQuery, outcome} = useAddressSearch(scene, position);

  const renderContent = () => {
    // An approximate position would list the numbers of another street.
    if (locationProblem) {
      return <FindStatus status="noLocation" problem={locationProblem} />;
    }
    if (!position) {
      return (
        <FindStatus
          status={
            positionState.status === 'waiting' ? 'locating' : 'noLocation'
          }
        />
      );
    }
    // "No match" is true only once the user's own tile is loaded.
    const hasAnswer =
      outcome?.kind === 'closest'
        ? status === 'ok'
        : outcome?.results.length !== 0;
    if (!scene?.points.length || !outcome || !hasAnswer) {
      return <FindStatus status={STATUS_WITHOUT_ADDRESSES[status]} />;
    }
    return (
      <ResultList
        query={query.trim()}
        outcome={outcome}
        viewer={toLocalPoint(scene.frame, position)}
        facingDeg={facingDeg}
      />
    );
  };

  return (
    <Sheet
      // A second title line would leave no room above the keyboard.
      title={t(isLargeText ? 'find.shortTitle' : 'find.title')}
      isFullHeight
      scrollResetKey={query}
      header={<NumberSearchField query={query} onChangeQuery={setQuery} />}>
      {renderContent()}
      {sensorElement}
    </Sheet>
  );
};

export default FindSheet;
