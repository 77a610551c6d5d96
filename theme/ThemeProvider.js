import Ionicons from '@expo/vector-icons/Ionicons';
import { StatusBar } from 'expo-status-bar';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import ThemeContext from './ThemeContext';
import { darkTheme, lightTheme } from './themes';

const paperSettings = {
  icon: ({ name, size, color }) => <Ionicons name={name} size={size} color={color} />,
};

const ThemeProvider = ({ children }) => {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      <PaperProvider theme={theme.paperTheme} settings={paperSettings}>
        {children}
      </PaperProvider>
    </ThemeContext>
  );
};

export default ThemeProvider;
