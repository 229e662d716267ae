import type {Pose} from '../demoTown/poses';

export type PreviewArea = {
  /** Each area has its own storage, so that no area serves another's cached tiles. */
  name: string;
  /** The first is the opening pose. */
  poses: Record<string, Pose>;
};

/** Defined by dev/server/fakeServerPlugin.ts. */
declare const __PREVIEW_AREA__: PreviewArea;

export const previewArea = __PREVIEW_AREA__;
