import type { ReactElement } from 'react';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useLanguageSetting } from '@/hooks/use-settings';
import { useStrings } from '@/hooks/use-strings';
import { useUpdateSettings } from '@/hooks/use-update-settings';
import { LANGUAGE_OPTIONS } from '@/locales/settings';

export function LanguagePicker(): ReactElement {
  const { settings } = useStrings();
  const currentLanguage = useLanguageSetting();
  const updateSettings = useUpdateSettings();
  return (
    <SegmentedControl
      label={settings.language}
      options={LANGUAGE_OPTIONS}
      value={currentLanguage}
      onChange={(language) => updateSettings({ language })}
    />
  );
}
