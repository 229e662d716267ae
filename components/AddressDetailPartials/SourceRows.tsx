import {useTranslation} from 'react-i18next';
import type {Address} from '../../models/addressPoint';
import Divider from '../Reusable/Divider';
import DetailRow from './DetailRow';

type SourceRowsProps = {address: Address};

/** The source of the address, and what that source says beyond the number. */
const SourceRows = ({address}: SourceRowsProps) => {
  const {t} = useTranslation();
  const {source, isApproximate, units} = address;

  return (
    <>
      <DetailRow
        label={t('address.source')}
        value={t(`address.sourceName.${source}`)}
        explanation={
          source === 'survey' ? t('address.frontageNumber') : undefined
        }
      />
      {isApproximate && (
        <>
          <Divider />
          <DetailRow
            label={t('address.position')}
            value={t('address.approximate')}
            explanation={t('address.interpolated')}
          />
        </>
      )}
      {units && (
        <>
          <Divider />
          <DetailRow
            label={t('address.units')}
            value={String(units.length)}
            explanation={units.join(', ')}
          />
        </>
      )}
    </>
  );
};

export default SourceRows;
