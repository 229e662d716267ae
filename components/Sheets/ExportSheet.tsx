import GeoJsonIcon from 'lucide-static/icons/map-pinned.svg';
import CsvIcon from 'lucide-static/icons/sheet.svg';
import {useTranslation} from 'react-i18next';
import {exportItems, type ExportFormat} from '../../redux/actions/exportItems';
import {useStoreDispatch} from '../../redux/hooks/storeHooks';
import {closeSheet} from '../../redux/slices/sheetSlice';
import {showToast} from '../../utils/toast';
import AppText from '../Reusable/AppText';
import ExportOption from '../SavedPartials/ExportOption';
import Sheet from './Sheet';

const ExportSheet = () => {
  const {t} = useTranslation();
  const dispatch = useStoreDispatch();

  const shareExport = (format: ExportFormat) => {
    dispatch(closeSheet());
    dispatch(exportItems(format)).catch(() =>
      showToast({kind: 'error', message: t('saved.export.failed')}),
    );
  };

  return (
    <Sheet title={t('saved.export.title')}>
      <AppText isMuted>{t('saved.export.contents')}</AppText>
      <ExportOption
        icon={CsvIcon}
        title="CSV"
        description={t('saved.export.csv')}
        onPress={() => shareExport('csv')}
      />
      <ExportOption
        icon={GeoJsonIcon}
        title="GeoJSON"
        description={t('saved.export.geoJson')}
        onPress={() => shareExport('geojson')}
      />
    </Sheet>
  );
};

export default ExportSheet;
