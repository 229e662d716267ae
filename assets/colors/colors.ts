/** Colours that are the same in the light and dark themes. */
export const brandColors = {
  headerStart: '#028391',
  headerEnd: '#055083',
  onHeader: '#FFFFFF',
  onHeaderTint: 'rgba(255, 255, 255, 0.16)',
  plate: '#055083',
  onPlate: '#FFFFFF',
  lowConfidencePlate: '#3D434B',
  highlight: '#FFC23D',
  onHighlight: '#071234',
  memo: '#15803D',
  onMemo: '#FFFFFF',
  destructive: '#C62828',
  onDestructive: '#FFFFFF',
  toast: '#071952',
  scrim: 'rgba(1, 6, 22, 0.56)',
  statusWaiting: '#8493A5',
  statusOk: '#3DDC84',
  statusWarning: '#FFC23D',
  statusError: '#FF6B6B',
};

export const lightColors = {
  background: '#F2F6F8',
  surface: '#FFFFFF',
  border: '#DFE7EC',
  text: '#0E1B2C',
  textMuted: '#566573',
  accent: '#027885',
  accentTint: '#E0F2F4',
  onAccent: '#FFFFFF',
  success: '#166534',
  successTint: '#DCF5E4',
  warning: '#7A4B00',
  warningTint: '#FFF1CC',
  error: '#C62828',
  errorTint: '#FDECEC',
};

export type ThemeColors = typeof lightColors;

export const darkColors: ThemeColors = {
  background: '#070F24',
  surface: '#121E3A',
  border: '#243352',
  text: '#EEF3F8',
  textMuted: '#9FB0C3',
  accent: '#4FD8E0',
  accentTint: '#123547',
  onAccent: '#04222A',
  success: '#6EE7A0',
  successTint: '#12392C',
  warning: '#FFC23D',
  warningTint: '#3A3013',
  error: '#FF8A8A',
  errorTint: '#431C28',
};

/** The panels over the camera are dark in both themes. */
export const cameraColors: ThemeColors = {
  ...darkColors,
  background: '#071234',
  surface: 'rgba(7, 18, 52, 0.82)',
  border: 'rgba(255, 255, 255, 0.2)',
  text: '#FFFFFF',
  textMuted: '#C5D0DD',
  accentTint: 'rgba(255, 255, 255, 0.14)',
};
