import * as v from 'valibot';
import {coordinatesSchema} from './coordinates';

const addressSourceSchema = v.picklist([
  'osm',
  'survey',
  'reverse',
  'sharedCache',
]);

/** The fields that an AddressPoint and a Bookmark have in common. */
export const addressSchema = v.object({
  ...coordinatesSchema.entries,
  /** As written on the door; `block-number` in Japan. Empty when there is none. */
  houseNumber: v.string(),
  houseName: v.optional(v.string()),
  street: v.optional(v.string()),
  /** One line, in the format of the address's own country. */
  fullAddress: v.string(),
  /** The part of `fullAddress` that identifies the house locally: "17 Linden Street". */
  shortAddress: v.optional(v.string()),
  romanizedAddress: v.optional(v.string()),
  /** House numbers of the units that share this label. */
  units: v.optional(v.array(v.string())),
  /** True when the position is computed from an interpolation line. */
  isApproximate: v.optional(v.boolean()),
  /** Where the address originated; `sharedCache` when the server names no origin. */
  source: v.optional(addressSourceSchema, 'sharedCache'),
});

export const addressPointSchema = v.object({
  ...addressSchema.entries,
  /** Unique across sources: `node/1`, `way/2`, `relation/3`, `survey/…`, `reverse/…`. */
  id: v.string(),
  /** ISO 8601. */
  fetchedAt: v.string(),
  tileKey: v.string(),
  /** True when the position is a mapped entrance. */
  isEntrance: v.optional(v.boolean()),
  /** Where else in its building this address is mapped, for a building with several numbers. */
  repeatPositions: v.optional(v.array(coordinatesSchema)),
  /** Present only when `houseNumber` is a range: 2 makes `10-14` mean 10, 12 and 14. */
  rangeStep: v.optional(v.number()),
  /** Equal for all survey points around one Japanese block. */
  blockId: v.optional(v.string()),
});

export type AddressSource = v.InferOutput<typeof addressSourceSchema>;
export type Address = v.InferOutput<typeof addressSchema>;
export type AddressPoint = v.InferOutput<typeof addressPointSchema>;
