import {isBookmark, type SavedItem} from '../../models/savedItem';

/** The text that the user wrote: a bookmark's note or a memo's text. */
export const getItemText = (item: SavedItem): string =>
  isBookmark(item) ? item.note : item.text;
