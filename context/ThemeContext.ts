import {createContext, useContext} from 'react';
import {
  cameraColors,
  darkColors,
  lightColors,
  type ThemeColors,
} from '../assets/colors/colors';

type Theme = {isDark: boolean; colors: ThemeColors};

export const LIGHT_THEME: Theme = {isDark: false, colors: lightColors};
export const DARK_THEME: Theme = {isDark: true, colors: darkColors};
export const CAMERA_THEME: Theme = {isDark: true, colors: cameraColors};

export const ThemeContext = createContext(LIGHT_THEME);

export const useTheme = (): Theme => useContext(ThemeContext);
