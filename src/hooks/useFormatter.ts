import { useContext } from 'react';

import { FormatterContext, type Formatter } from '@/contexts/FormatterContext';

export function useFormatter(): Formatter {
  const formatter = useContext(FormatterContext);
  if (!formatter) {
    throw new Error('useFormatter requires a FormatterProvider');
  }
  return formatter;
}
