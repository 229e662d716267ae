import {useTranslation} from 'react-i18next';
import type {AddressSource} from '../../models/addressPoint';
import AppText from '../Reusable/AppText';

type SourceCreditProps = {source: AddressSource};

/** The attribution that the source's licence requires. */
const SourceCredit = ({source}: SourceCreditProps) => {
  const {t} = useTranslation();

  return (
    (source === 'osm' || source === 'survey') && (
      <AppText variant="caption" isMuted isCentered>
        {t(`address.credit.${source}`)}
      </AppText>
    )
  );
};

export default SourceCredit;
