import type {Address} from '../../models/addressPoint';
import type {Bookmark} from '../../models/bookmark';
import {getDistanceM} from '../geo/geodesy';

/** A geocoded address has no id, and its position is wherever the user aimed. */
const DUPLICATE_RADIUS_M = 15;

/** Compares ids where both sides have one, otherwise the text and the position. */
export const findBookmarkForAddress = (
  bookmarks: Bookmark[],
  address: Address,
  addressPointId?: string,
): Bookmark | undefined =>
  bookmarks.find(bookmark =>
    addressPointId !== undefined && bookmark.addressPointId !== undefined
      ? bookmark.addressPointId === addressPointId
      : bookmark.fullAddress === address.fullAddress &&
        getDistanceM(bookmark, address) <= DUPLICATE_RADIUS_M,
  );
