import type {Address} from './addressPoint';
import type {Coordinates} from './coordinates';

/** Where guidance leads. `addressPointId` links an address to its label and its door. */
export type Destination =
  | {kind: 'address'; address: Address; addressPointId?: string}
  | {kind: 'memo'; memoId: string; position: Coordinates; text: string};
