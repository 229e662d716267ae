import {formatCsv} from '../../domain/export/formatCsv';
import {formatGeoJson} from '../../domain/export/formatGeoJson';
import {selectAllBookmarks} from '../slices/bookmarksSlice';
import {selectAllMemos} from '../slices/memosSlice';
import type {AppThunk} from '../store/createStore';

const MIME_TYPES = {csv: 'text/csv', geojson: 'application/geo+json'};

export type ExportFormat = keyof typeof MIME_TYPES;

/** `YYYY-MM-DD` in the phone's time zone. */
const formatLocalDate = (date: Date): string =>
  [date.getFullYear(), date.getMonth() + 1, date.getDate()]
    .map(part => String(part).padStart(2, '0'))
    .join('-');

/** Shares every bookmark and memo as one file. Rejects when sharing fails. */
export const exportItems =
  (format: ExportFormat): AppThunk<Promise<void>> =>
  async (_dispatch, getState, {clock, sharing, systemSettings}) => {
    const state = getState();
    const items = [...selectAllBookmarks(state), ...selectAllMemos(state)];
    const date = formatLocalDate(new Date(clock.getTimeMs()));
    await sharing.shareFile({
      fileName: `doorplate-${date}.${format}`,
      mimeType: MIME_TYPES[format],
      content:
        format === 'csv'
          ? formatCsv(items, systemSettings.getLanguageTags()[0])
          : formatGeoJson(items),
    });
  };
