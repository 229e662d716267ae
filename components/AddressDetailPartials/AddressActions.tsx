import PhotoIcon from 'lucide-static/icons/image.svg';
import ShareIcon from 'lucide-static/icons/share.svg';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../context/ServicesContext';
import {getAddressTitle} from '../../domain/address/addressText';
import {createShareText} from '../../domain/links/mapLinks';
import type {Address} from '../../models/addressPoint';
import {useStoreDispatch} from '../../redux/hooks/storeHooks';
import {setPhotoShareAddress} from '../../redux/slices/arSlice';
import {closeSheet} from '../../redux/slices/sheetSlice';
import {showToast} from '../../utils/toast';
import {usePaidAction} from '../PaywallPartials/usePaidAction';
import MapLinkActions from './MapLinkActions';
import RoundAction from './RoundAction';
import RoundActionRow from './RoundActionRow';

type AddressActionsProps = {address: Address; canSharePhoto?: boolean};

const AddressActions = ({address, canSharePhoto}: AddressActionsProps) => {
  const {t} = useTranslation();
  const {sharing} = useServices();
  const dispatch = useStoreDispatch();
  const runPaidAction = usePaidAction();

  const shareText = () =>
    sharing
      .shareText(createShareText(address))
      .catch(() =>
        showToast({kind: 'error', message: t('address.shareFailed')}),
      );

  const sharePhoto = () => {
    dispatch(setPhotoShareAddress(address));
    dispatch(closeSheet());
  };

  return (
    <RoundActionRow>
      <RoundAction
        icon={ShareIcon}
        label={t('address.shareText')}
        onPress={() => runPaidAction(shareText)}
      />
      {canSharePhoto && (
        <RoundAction
          icon={PhotoIcon}
          label={t('address.sharePhoto')}
          onPress={() => runPaidAction(sharePhoto)}
        />
      )}
      <MapLinkActions position={address} pinLabel={getAddressTitle(address)} />
    </RoundActionRow>
  );
};

export default AddressActions;
