import type { Services } from '@/services/services';

import { BrowserDateTimePicker } from './fakes/browser-date-time-picker';
import { browserFilePicker, browserFileSharer } from './fakes/browser-files';
import { getPreviewOption } from './preview-options';

/** The services whose development implementation differs between a browser and Expo Go. */
export type HostServices = Pick<
  Services,
  'systemAppearance' | 'DateTimePicker' | 'fileSharer' | 'filePicker'
>;

export function createBrowserServices(): HostServices {
  const fontScale = Number(getPreviewOption('fontScale') ?? 1);
  return {
    // A browser has no native controls to theme.
    systemAppearance: { getFontScale: () => fontScale, applyThemePreference: () => undefined },
    DateTimePicker: BrowserDateTimePicker,
    fileSharer: browserFileSharer,
    filePicker: browserFilePicker,
  };
}
