import {isBookmark, type SavedItem} from '../../models/savedItem';
import {getItemText} from '../records/itemText';
import {roundExportCoordinate} from './roundExportCoordinate';

/** The columns of the CSV file and the properties of a GeoJSON feature. */
export const createExportRow = (item: SavedItem) => ({
  type: isBookmark(item) ? 'bookmark' : 'memo',
  house_number: isBookmark(item) ? item.houseNumber : '',
  address: isBookmark(item) ? item.fullAddress : item.nearAddress ?? '',
  text: getItemText(item),
  latitude: roundExportCoordinate(item.lat),
  longitude: roundExportCoordinate(item.lng),
  source: isBookmark(item) ? item.source : '',
  created_at: item.createdAt,
  updated_at: item.updatedAt,
});

export type ExportRow = ReturnType<typeof createExportRow>;
