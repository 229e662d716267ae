import type {ReactNode} from 'react';
import {useColorScheme} from 'react-native';
import {useStoreSelector} from '../redux/hooks/storeHooks';
import {DARK_THEME, LIGHT_THEME, ThemeContext} from './ThemeContext';

type ThemeProviderProps = {children: ReactNode};

const ThemeProvider = ({children}: ThemeProviderProps) => {
  const appearance = useStoreSelector(state => state.settings.appearance);
  const systemScheme = useColorScheme();
  const scheme = appearance === 'system' ? systemScheme : appearance;

  return (
    <ThemeContext value={scheme === 'dark' ? DARK_THEME : LIGHT_THEME}>
      {children}
    </ThemeContext>
  );
};

export default ThemeProvider;
