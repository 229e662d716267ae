const lightMapColors = {
  /** Where no tile is cached. */
  background: '#F2F6F8',
  grid: '#DFE7EC',
  land: '#E9EEF1',
  road: '#FFFFFF',
  roadCasing: '#D8E1E7',
  path: '#B4C2CD',
  building: '#D2DBE2',
  buildingOutline: '#B9C6D0',
  houseNumber: '#445463',
  streetName: '#566573',
  user: '#028391',
  markerOutline: '#FFFFFF',
  pinStem: '#055083',
};

const darkMapColors: typeof lightMapColors = {
  background: '#070F24',
  grid: '#16223F',
  land: '#0C1730',
  road: '#2A3B5E',
  roadCasing: '#0A1329',
  path: '#3A4D73',
  building: '#192846',
  buildingOutline: '#2E4168',
  houseNumber: '#9FB0C3',
  streetName: '#C5D0DD',
  user: '#4FD8E0',
  markerOutline: '#FFFFFF',
  pinStem: '#FFFFFF',
};

export const getMapColors = (isDark: boolean) =>
  isDark ? darkMapColors : lightMapColors;
