import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';

import { THEMES } from '../../constants/themes';
import { useAppSelector } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { ThemeContext } from '../../hooks/useTheme';
import { selectOptionalProfile } from '../../store/profile/profileSlice';

/** Provides the profile's theme, or the system's colour scheme before onboarding. */
export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const systemThemeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  const themeName = useAppSelector(state => selectOptionalProfile(state)?.theme);
  const theme = THEMES[themeName ?? systemThemeName];
  const { systemUi } = useServices();

  useEffect(() => {
    const themeScheme = theme.isDark ? 'dark' : 'light';
    systemUi.setColorScheme(themeName ? themeScheme : 'unspecified');
  }, [systemUi, theme, themeName]);

  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}
