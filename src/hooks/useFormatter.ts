import { createContext } from 'react';

import type { Formatter } from '@/i18n/formatter';

import { useRequiredContext } from './useRequiredContext';

export const FormatterContext = createContext<Formatter | null>(null);

/** Returns `t` and `formatValue` for the app's language and the phone's region. */
export function useFormatter(): Formatter {
  return useRequiredContext(FormatterContext, 'FormatterContext');
}
