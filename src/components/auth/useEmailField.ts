import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { parseEmail } from '@/domain/credentials';

interface EmailFieldState {
  value: string;
  onChangeText: (text: string) => void;
  error: string | undefined;
  /** Calls `onValid` with the normalized address, or sets `error`. */
  submitEmail: (onValid: (email: string) => void) => void;
}

export function useEmailField(initialValue = ''): EmailFieldState {
  const { t } = useTranslation();
  const [value, onChangeText] = useState(initialValue);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const email = parseEmail(value);

  function submitEmail(onValid: (email: string) => void): void {
    setIsSubmitted(true);
    if (email) {
      onValid(email);
    }
  }

  const error = isSubmitted && !email ? t('auth.invalidEmail') : undefined;
  return { value, onChangeText, error, submitEmail };
}
