import {formatAddress} from '../address/formatAddress';
import {
  getBaseNumber,
  sortHouseNumbers,
  splitHouseNumberList,
  summarizeUnits,
} from '../address/houseNumber';
import {createLocalFrame, toLocalPoint} from '../geo/localFrame';
import {groupBy} from '../groupBy';
import {compareIds, type MergedElement} from './osmElement';
import type {OsmAddress} from './readAddresses';

const MAX_SPACING_M = 1;
/** Imports spread `105` and `105-BS` diagonally, 1 m east and 1 m north. */
const MAX_SAME_BASE_SPACING_M = 1.5;

/** In Japan `5-3` and `5-4` are two houses of block 5, not two units of house 5. */
const isPossibleUnit = (address: OsmAddress): boolean =>
  address.id.startsWith('node/') &&
  address.countryCode !== 'JP' &&
  address.rangeStep === undefined &&
  getBaseNumber(address.formatted.houseNumber) >= 0;

/** Each stack starts with its centre, and every other member is within the maximum spacing of it. */
const findStacks = (addresses: OsmAddress[]): OsmAddress[][] => {
  const frame = createLocalFrame(addresses[0].position);
  const points = addresses.map(({position}) => toLocalPoint(frame, position));
  const baseNumbers = addresses.map(({formatted}) =>
    getBaseNumber(formatted.houseNumber),
  );
  const isNear = (a: number, b: number) =>
    Math.hypot(
      points[a].east - points[b].east,
      points[a].north - points[b].north,
    ) <=
    (baseNumbers[a] === baseNumbers[b]
      ? MAX_SAME_BASE_SPACING_M
      : MAX_SPACING_M);
  const candidateStacks = addresses
    .map((center, centerIndex) =>
      [center].concat(
        addresses.filter(
          (_, index) => index !== centerIndex && isNear(centerIndex, index),
        ),
      ),
    )
    .sort((a, b) => b.length - a.length || compareIds(a[0], b[0]));

  const unassigned = new Set(addresses);
  const stacks = [];
  for (const candidate of candidateStacks) {
    if (unassigned.has(candidate[0])) {
      const stack = candidate.filter(address => unassigned.has(address));
      stack.forEach(address => unassigned.delete(address));
      stacks.push(stack);
    }
  }
  return stacks;
};

const listHouseNumbers = (stack: OsmAddress[]): string[] => {
  const houseNumbers = stack.flatMap(({formatted}) =>
    splitHouseNumberList(formatted.houseNumber),
  );
  return sortHouseNumbers(Array.from(new Set(houseNumbers)));
};

/** Replaces different numbers at one spot, in one building and street, by one address with `units`. */
export const groupUnits = (input: OsmAddress[]) => {
  const groups = groupBy(
    input.filter(isPossibleUnit),
    ({outlineId, formatted}) => `${outlineId}\n${formatted.street}`,
  );
  const stacks = Array.from(groups.values()).flatMap(group =>
    group.length === 1 ? [group] : findStacks(group),
  );
  const addresses = input.filter(address => !isPossibleUnit(address));
  const skipped: MergedElement[] = [];
  for (const stack of stacks) {
    const first = stack[0];
    const {houseNumber} = first.formatted;
    if (stack.every(({formatted}) => formatted.houseNumber === houseNumber)) {
      addresses.push(...stack);
      continue;
    }
    const units = listHouseNumbers(stack);
    const parts = {...first.parts, houseNumber: summarizeUnits(units)};
    const formatted = formatAddress(parts, first.countryCode);
    addresses.push({...first, parts, formatted, units});
    for (const {id} of stack.slice(1)) {
      skipped.push({id, reason: 'unit', mergedIntoId: first.id});
    }
  }
  return {addresses, skipped};
};
