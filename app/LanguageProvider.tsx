import { useDeferredValue, type PropsWithChildren, type ReactElement } from 'react';
import { LanguageContext, useLanguageSetting } from '@/hooks/use-settings';

/** A change renders every mounted screen. Deferring it lets React do that in slices. */
export function LanguageProvider({ children }: PropsWithChildren): ReactElement {
  const language = useDeferredValue(useLanguageSetting());
  return <LanguageContext value={language}>{children}</LanguageContext>;
}
