import type {Bookmark} from './bookmark';
import type {Memo} from './memo';

export type SavedItem = Bookmark | Memo;

export const isBookmark = (item: SavedItem): item is Bookmark => 'note' in item;
