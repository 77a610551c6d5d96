import { createContext } from 'react';

import { lightTheme } from './themes';

const ThemeContext = createContext(lightTheme);

export default ThemeContext;
