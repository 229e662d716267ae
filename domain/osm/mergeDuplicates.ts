import {formatAddress} from '../address/formatAddress';
import {sortHouseNumbers} from '../address/houseNumber';
import {getDistanceM} from '../geo/geodesy';
import {groupBy} from '../groupBy';
import {compareIds, type MergedElement} from './osmElement';
import type {AddressKind, OsmAddress} from './readAddresses';

/** An address outside every building repeats the same address within this distance. */
const MAX_DETACHED_DISTANCE_M = 30;

/** Best evidence of the door's position first. */
const KIND_ORDER: AddressKind[] = [
  'mainEntrance',
  'entrance',
  'addressNode',
  'building',
  'occupant',
  'site',
];

/** Elements that carry one address. The first has the best position. */
type Cluster = OsmAddress[];

const createKey = (text = ''): string => text.toLowerCase().replace(/ /g, '');

const getNumberKey = ({formatted}: OsmAddress): string =>
  createKey(formatted.houseNumber || formatted.houseName);

/** Equal for the same number on the same street, whatever the case and spacing. */
export const getAddressKey = (address: OsmAddress): string =>
  `${getNumberKey(address)}\n${createKey(address.formatted.street)}`;

const compareAddresses = (a: OsmAddress, b: OsmAddress): number =>
  Number(!a.formatted.houseNumber) - Number(!b.formatted.houseNumber) ||
  KIND_ORDER.indexOf(a.kind) - KIND_ORDER.indexOf(b.kind) ||
  compareIds(a, b);

/** Within a building, a missing street or number does not make another address. */
const isSameAddress = (member: OsmAddress, address: OsmAddress): boolean => {
  const streets = [member.formatted.street, address.formatted.street];
  const isNameOfNumberedHouse =
    !address.formatted.houseNumber && member.formatted.houseNumber !== '';
  return (
    (isNameOfNumberedHouse || getNumberKey(member) === getNumberKey(address)) &&
    (streets.includes(undefined) ||
      createKey(streets[0]) === createKey(streets[1]))
  );
};

const getCompleteness = ({formatted}: OsmAddress): number =>
  (formatted.houseNumber ? 2000 : 0) +
  (formatted.street ? 1000 : 0) +
  formatted.fullAddress.length -
  (formatted.houseName?.length ?? 0);

const getMostComplete = (cluster: Cluster): OsmAddress =>
  cluster.reduce((best, member) =>
    getCompleteness(member) > getCompleteness(best) ? member : best,
  );

const clusterInBuilding = (addresses: OsmAddress[]): Cluster[] => {
  const clusters: Cluster[] = [];
  for (const address of addresses.sort(compareAddresses)) {
    const match = clusters.find(cluster =>
      isSameAddress(getMostComplete(cluster), address),
    );
    if (match) {
      match.push(address);
    } else {
      clusters.push([address]);
    }
  }
  return clusters;
};

/** Adds each detached address to a near cluster of the same address, or to `clusters` as a new one. */
const addDetachedAddresses = (clusters: Cluster[], detached: OsmAddress[]) => {
  const clustersByKey = groupBy(clusters, cluster =>
    getAddressKey(getMostComplete(cluster)),
  );
  groupBy(detached, getAddressKey).forEach((addresses, key) => {
    const candidates = clustersByKey.get(key) ?? [];
    for (const address of addresses.sort(compareAddresses)) {
      const match = candidates.find(
        ([{position}]) =>
          getDistanceM(position, address.position) <= MAX_DETACHED_DISTANCE_M,
      );
      if (match) {
        match.push(address);
      } else {
        const cluster = [address];
        candidates.push(cluster);
        clusters.push(cluster);
      }
    }
  });
};

const listUnits = ({units, unit, formatted}: OsmAddress): string[] =>
  units ?? (unit ? [`${formatted.houseNumber} #${unit}`] : []);

const mergeCluster = (cluster: Cluster): OsmAddress => {
  if (cluster.length === 1) {
    return cluster[0];
  }
  // A building outlasts its shops, so its id is the one that bookmarks hold.
  const building = cluster.find(({kind}) => kind === 'building');
  const {parts, countryCode} = getMostComplete(cluster);
  const houseName = building?.parts.houseName ?? parts.houseName;
  const units = Array.from(new Set(cluster.flatMap(listUnits)));
  const repeatPositions = cluster
    .slice(1)
    .filter(({outlineId}) => outlineId)
    .map(({position}) => position);
  return {
    ...cluster[0],
    id: (building ?? cluster[0]).id,
    formatted: formatAddress({...parts, houseName}, countryCode),
    units: units.length > 1 ? sortHouseNumbers(units) : undefined,
    repeatPositions: repeatPositions.length > 0 ? repeatPositions : undefined,
    rangeStep: cluster.find(({rangeStep}) => rangeStep)?.rangeStep,
  };
};

/** Leaves one address per number, street and building. Two buildings never share one. */
export const mergeDuplicates = (input: OsmAddress[]) => {
  const addressesByOutlineId = groupBy(input, ({outlineId}) => outlineId);
  const detached = addressesByOutlineId.get(undefined) ?? [];
  addressesByOutlineId.delete(undefined);
  const clusters = Array.from(addressesByOutlineId.values()).flatMap(
    clusterInBuilding,
  );
  addDetachedAddresses(clusters, detached);

  const skipped: MergedElement[] = [];
  const addresses = clusters.map(cluster => {
    const merged = mergeCluster(cluster);
    for (const {id} of cluster) {
      if (id !== merged.id) {
        skipped.push({id, reason: 'duplicate', mergedIntoId: merged.id});
      }
    }
    return merged;
  });
  return {addresses, skipped};
};
