import {
  formatJapaneseAddress,
  isRomanized,
  type JapaneseAddress,
} from '../../domain/address/formatJapaneseAddress';
import type {AddressPoint} from '../../models/addressPoint';

export type TownNames = {japanese: JapaneseAddress; romanized: JapaneseAddress};

/** `id` is `survey/TOWN/BLOCK/NUMBER`. */
export type SurveyAddress = [
  id: string,
  block: string,
  number: string,
  lat: number,
  lng: number,
];

export const getTownId = ({id}: {id: string}): string => id.split('/')[1];

// The fields are listed, because V8 is many times slower at extending a spread object.
const formatTownAddress = (
  {postcode, prefecture, city, town, chome}: JapaneseAddress,
  block: string,
  number: string,
) =>
  formatJapaneseAddress({
    postcode,
    prefecture,
    city,
    town,
    chome,
    block,
    number,
  });

export const createSurveyPoint = (
  [id, block, number, lat, lng]: SurveyAddress,
  namesByTownId: Record<string, TownNames>,
  tileKey: string,
  fetchedAt: string,
): AddressPoint => {
  const {japanese, romanized} = namesByTownId[getTownId({id})];
  const {houseNumber, shortAddress, fullAddress} = formatTownAddress(
    japanese,
    block,
    number,
  );
  return {
    id,
    lat,
    lng,
    houseNumber,
    shortAddress,
    fullAddress,
    romanizedAddress: isRomanized(romanized.town)
      ? formatTownAddress(romanized, block, number).fullAddress
      : undefined,
    blockId: id.slice(0, id.lastIndexOf('/')),
    source: 'survey',
    fetchedAt,
    tileKey,
  };
};
