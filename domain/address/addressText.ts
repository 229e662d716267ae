import type {Address} from '../../models/addressPoint';
import {formatHouseNumber, splitHouseNumberList} from './houseNumber';
import {joinText} from './joinText';
import {splitAround} from './splitAround';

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
  const [before, after] = splitAround(
    fullAddress,
    getAddressTitle(address),
  ) ?? [fullAddress, ''];
  return joinText(
    [before.replace(/[,\s]+$/, ''), after.replace(/^[.,\s]+/, '')],
    after.startsWith(' ') ? ' ' : ', ',
  );
};

/** Rewrites the address lines for one number of a list, a range or a group of units. The plate stays. */
export const narrowToHouseNumber = (
  address: Address,
  houseNumber: string,
): Address => {
  const replacePart = (text: string, part: string, replacement: string) =>
    splitAround(text, part)?.join(replacement) ?? text;
  const title = getAddressTitle(address);
  const {street = ''} = address;
  // The street is set aside, because it can contain the number: "Calle 20, 20".
  const shortAddress = (splitAround(title, street) ?? [title])
    .map(text =>
      replacePart(text, formatHouseNumber(address.houseNumber), houseNumber),
    )
    .join(street);
  const fullAddress = replacePart(address.fullAddress, title, shortAddress);
  return {...address, shortAddress, fullAddress};
};
