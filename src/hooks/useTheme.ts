import { useContext } from 'react';

import { ThemeContext, type Theme } from '@/contexts/ThemeContext';

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
