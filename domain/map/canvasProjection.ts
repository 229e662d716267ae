import {degreesToRadians} from '../geo/angles';
import type {ScreenPoint} from '../geo/projection';
import type {MapCamera} from './mapCamera';
import {getWorldSize, type MapSize} from './worldCamera';

/**
 * Projects to dp from the top left corner of a canvas centred on `camera`. It is
 * linear, which at street zoom levels is within 0.1 dp of Web Mercator.
 */
export const createCanvasProjection = (
  {center, zoom}: MapCamera,
  {width, height}: MapSize,
) => {
  const scaleX = getWorldSize(zoom) / 360;
  const scaleY = scaleX / Math.cos(degreesToRadians(center.lat));

  const getX = (lng: number) => {
    const deltaDeg = lng - center.lng;
    return width / 2 + (deltaDeg - 360 * Math.round(deltaDeg / 360)) * scaleX;
  };
  const getY = (lat: number) => height / 2 - (lat - center.lat) * scaleY;

  const projectPoint = (lng: number, lat: number): ScreenPoint => ({
    x: getX(lng),
    y: getY(lat),
  });

  /** `path` is `[lng, lat, lng, lat, …]`. */
  const projectPath = (path: number[]): ScreenPoint[] => {
    const points = [];
    for (let index = 0; index < path.length; index += 2) {
      points.push(projectPoint(path[index], path[index + 1]));
    }
    return points;
  };

  return {projectPoint, projectPath};
};
