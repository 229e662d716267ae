export const lightIllustrationColors = {
  wall: '#028391',
  distantWall: '#9ED0D6',
  outline: '#071952',
  door: '#071952',
  window: '#FFFFFF',
  paper: '#FFFFFF',
};

export const darkIllustrationColors: typeof lightIllustrationColors = {
  wall: '#028391',
  distantWall: '#24566B',
  outline: '#A9C4DC',
  door: '#071234',
  window: '#FFE6AD',
  paper: '#EEF3F8',
};
