export type MapSurfaceProps = Record<string, never>;
