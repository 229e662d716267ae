declare module 'magvar' {
  /** At sea level and the current date. `declination` is east-positive degrees; `f` is nanotesla. */
  export const magneticField: (
    lat: number,
    lng: number,
  ) => {declination: number; f: number};
}
