import { useContext } from 'react';

import ThemeContext from './ThemeContext';

const useAppTheme = () => useContext(ThemeContext);

export default useAppTheme;
