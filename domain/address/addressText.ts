import type {Address} from '../../models/addressPoint';
import {formatHouseNumber, splitHouseNumberList} from './houseNumber';
import {joinText} from './joinText';

const MAX_PLATE_LENGTH = 12;

const truncatePlateText = (text: string): string => {
  const characters = Array.from(text);
  if (characters.length <= MAX_PLATE_LENGTH) {
    return text;
  }
  const start = characters.slice(0, MAX_PLATE_LENGTH - 1).join('');
  return `${start.replace(/[\s,…]+$/, '')}…`;
};

/** At most 12 characters. Empty when the address has neither number nor name. */
export const getPlateText = ({
  houseNumber,
  houseName = '',
}: Pick<Address, 'houseNumber' | 'houseName'>): string => {
  const text = formatHouseNumber(houseNumber) || houseName;
  if (text.length <= MAX_PLATE_LENGTH) {
    return text;
  }
  const items = splitHouseNumberList(houseNumber);
  const isList = items.length > 2 && items.every(item => /^\d/.test(item));
  return truncatePlateText(
    isList ? `${items[0]}…${items[items.length - 1]}` : text,
  );
};

/** "17 Linden Street". */
export const getAddressTitle = (address: Address): string =>
  address.shortAddress || address.fullAddress;

/** The rest of the full address: "Bristol, BS5 6AB". Can be empty. */
export const getAddressSubtitle = (address: Address): string => {
  const {fullAddress} = address;
  const title = getAddressTitle(address);
  const titleIndex = fullAddress.indexOf(title);
  if (titleIndex < 0) {
    return fullAddress;
  }
  return joinText(
    [
      fullAddress.slice(0, titleIndex).replace(/[,\s]+$/, ''),
      fullAddress.slice(titleIndex + title.length).replace(/^[.,\s]+/, ''),
    ],
    ', ',
  );
};
