import type {FormattedAddress} from './addressParts';
import {joinText} from './joinText';
import {formatKanjiNumeral} from './kanjiNumerals';

export type JapaneseAddress = {
  postcode?: string;
  prefecture?: string;
  /** With its ward, if it has one: 横浜市中区. */
  city?: string;
  town?: string;
  /** An integer in [1, 99]. */
  chome?: number;
  block?: string;
  number?: string;
  buildingName?: string;
};

export const isRomanized = (name = ''): boolean => /^[A-Za-zŌŪ]/.test(name);

const formatRomanizedAddress = (
  address: JapaneseAddress,
  houseNumber: string,
) => {
  const {postcode, prefecture, city, town, chome, buildingName} = address;
  const district = joinText([town, chome ? `${chome}-Chome` : ''], ' ');
  const localPart = joinText([houseNumber || address.block, district], ', ');
  const region = joinText([prefecture, postcode], ' ');
  return {
    shortAddress: joinText([houseNumber ? '' : buildingName, localPart], ', '),
    fullAddress: joinText([buildingName, localPart, city, region], ', '),
  };
};

const formatKanjiAddress = (address: JapaneseAddress, houseNumber: string) => {
  const {postcode, prefecture, city, town, chome, buildingName} = address;
  const chomeText = chome ? `${formatKanjiNumeral(chome)}丁目` : '';
  const numberText = houseNumber || (address.block && `${address.block}番`);
  const localPart = joinText([town, chomeText, numberText], '');
  const postalAddress = joinText([prefecture, city, localPart], '');
  return {
    shortAddress: joinText([localPart, houseNumber ? '' : buildingName], ' '),
    fullAddress: joinText(
      [postcode && `〒${postcode}`, postalAddress, buildingName],
      ' ',
    ),
  };
};

/**
 * 東京都中央区八重洲一丁目5-3, with `5-3` as its house number. Names in Latin
 * letters give the romanized order: "5-3, Yaesu 1-Chome, Chuo-ku, Tokyo".
 */
export const formatJapaneseAddress = (
  address: JapaneseAddress,
): FormattedAddress => {
  const {city, town, block, number} = address;
  // A block alone is not a house number.
  const houseNumber = number ? joinText([block, number], '-') : '';
  const {shortAddress, fullAddress} = isRomanized(town || city)
    ? formatRomanizedAddress(address, houseNumber)
    : formatKanjiAddress(address, houseNumber);
  return {
    houseNumber,
    houseName: address.buildingName,
    shortAddress: shortAddress || fullAddress,
    fullAddress,
  };
};
