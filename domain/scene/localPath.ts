import {
  toLocalPoint,
  type LocalFrame,
  type LocalPoint,
} from '../geo/localFrame';

/** `path` is `[lng, lat, lng, lat, …]`. */
export const toLocalPath = (
  frame: LocalFrame,
  path: number[],
): LocalPoint[] => {
  const vertices = [];
  for (let index = 0; index < path.length; index += 2) {
    vertices.push(
      toLocalPoint(frame, {lat: path[index + 1], lng: path[index]}),
    );
  }
  return vertices;
};
