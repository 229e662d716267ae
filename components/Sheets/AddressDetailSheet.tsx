import CloseIcon from 'lucide-static/icons/x.svg';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useServices} from '../../context/ServicesContext';
import {useTheme} from '../../context/ThemeContext';
import {useStoreDispatch, useStoreSelector} from '../../redux/hooks/storeHooks';
import {selectBookmarkForAddress} from '../../redux/slices/bookmarksSlice';
import {
  closeSheet,
  type AddressDetailRequest,
} from '../../redux/slices/sheetSlice';
import AddressActions from '../AddressDetailPartials/AddressActions';
import AddressHeading from '../AddressDetailPartials/AddressHeading';
import BookmarkButtons from '../AddressDetailPartials/BookmarkButtons';
import CandidatesRow, {
  type Candidate,
} from '../AddressDetailPartials/CandidatesRow';
import ConfidenceRow from '../AddressDetailPartials/ConfidenceRow';
import DistanceRow from '../AddressDetailPartials/DistanceRow';
import GuideButton from '../AddressDetailPartials/GuideButton';
import NoteCard from '../AddressDetailPartials/NoteCard';
import SourceCredit from '../AddressDetailPartials/SourceCredit';
import SourceRows from '../AddressDetailPartials/SourceRows';
import {useStartGuidance} from '../ArPartials/useStartGuidance';
import Divider from '../Reusable/Divider';
import IconButton from '../Reusable/IconButton';
import Sheet from './Sheet';

type AddressDetailSheetProps = {request: AddressDetailRequest};

const AddressDetailSheet = ({request}: AddressDetailSheetProps) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const dispatch = useStoreDispatch();
  const startGuidance = useStartGuidance();
  const [{address, addressPointId, aim}, selectCandidate] =
    useState<Candidate>(request);
  const bookmark = useStoreSelector(state =>
    selectBookmarkForAddress(state, address, addressPointId),
  );
  const otherCandidates = [
    request,
    ...request.alternatives.map(point => ({
      address: point,
      addressPointId: point.id,
    })),
  ].filter(candidate => candidate.address !== address);

  // Only the fix that placed the label can have put the number on the wrong house.
  const [openingFix] = useState(useServices().positionTracker.state.getValue);
  const accuracyM =
    request.isOverCamera && openingFix.status === 'ok'
      ? openingFix.accuracyM
      : 0;

  return (
    <Sheet>
      <View style={styles.content}>
        <AddressHeading
          address={address}
          accessory={
            <IconButton
              icon={CloseIcon}
              label={t('common.close')}
              color={colors.textMuted}
              onPress={() => dispatch(closeSheet())}
              style={styles.closeButton}
            />
          }
        />
        {bookmark?.note ? <NoteCard note={bookmark.note} /> : null}
        <View style={styles.rows}>
          <DistanceRow to={{...address, addressPointId}} range={aim?.range} />
          <Divider />
          <ConfidenceRow
            accuracyM={accuracyM}
            matchDistanceM={aim?.matchDistanceM ?? 0}
            source={address.source}
          />
          <Divider />
          {otherCandidates.length > 0 && (
            <>
              <CandidatesRow
                candidates={otherCandidates}
                onSelect={selectCandidate}
              />
              <Divider />
            </>
          )}
          <SourceRows address={address} />
        </View>
        <BookmarkButtons
          address={address}
          addressPointId={addressPointId}
          isBookmarked={bookmark !== undefined}
        />
        <AddressActions
          address={address}
          canSharePhoto={request.isOverCamera}
        />
        <GuideButton
          onPress={() =>
            startGuidance({kind: 'address', address, addressPointId})
          }
        />
        <SourceCredit source={address.source} />
      </View>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  content: {gap: 14},
  closeButton: {alignSelf: 'flex-start', marginRight: -10},
  rows: {marginVertical: -4},
});

export default AddressDetailSheet;
