import type { Settings } from '@/domain/records';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import type { SettingsChanges } from '@/repositories/householdRepository';

import { useHousehold } from './useHousehold';
import { useSaveSettings } from './useSettings';
import { useWriteFeedback } from './useWriteFeedback';

interface SettingsEditor {
  settings: Settings;
  /** Resolves to whether the write succeeded. */
  updateSettings: (changes: SettingsChanges) => Promise<boolean>;
}

export function useSettingsEditor(): SettingsEditor {
  const settings = useHousehold().settings ?? DEFAULT_SETTINGS;
  const saveSettings = useSaveSettings();
  const reportWrite = useWriteFeedback();

  return {
    settings,
    updateSettings: (changes) => reportWrite(saveSettings.mutateAsync(changes)),
  };
}
