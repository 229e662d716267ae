const lightMapColors = {
  /** Where no tile is cached. */
  background: '#F2F6F8',
  grid: '#DFE7EC',
  land: '#E5EFEA',
  road: '#FFFFFF',
  roadCasing: '#D0DDDC',
  path: '#B4C2CD',
  building: '#D9E2EA',
  buildingOutline: '#B3C2CF',
  houseNumber: '#445463',
  streetName: '#566573',
  user: '#028391',
  markerOutline: '#FFFFFF',
  pinStem: '#055083',
  cardBorder: '#DFE7EC',
};

const darkMapColors: typeof lightMapColors = {
  background: '#070F24',
  grid: '#16223F',
  land: '#09162A',
  road: '#2F4268',
  roadCasing: '#3A4F79',
  path: '#3A4D73',
  building: '#1D2D4D',
  buildingOutline: '#050B1A',
  houseNumber: '#9FB0C3',
  streetName: '#C5D0DD',
  user: '#4FD8E0',
  markerOutline: '#FFFFFF',
  pinStem: '#FFFFFF',
  cardBorder: '#4A5F8A',
};

export const getMapColors = (isDark: boolean) =>
  isDark ? darkMapColors : lightMapColors;
