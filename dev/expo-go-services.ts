import { shareAsync } from 'expo-sharing';

import { createFilePicker } from '@/platform/file-picker';
import { createFileSharer } from '@/platform/file-sharer';
import { nativeAppearance } from '@/platform/native-appearance';
import { NativeDateTimePicker } from '@/platform/native-date-time-picker';
import { NATIVE_FILE_LIBRARIES } from '@/platform/native-file-libraries';

import type { HostServices } from './browser-services';

/** Expo Go lacks react-native-share, so each file gets a share sheet of its own. */
async function shareUrisInSequence(uris: string[]): Promise<'shared'> {
  for (const uri of uris) {
    await shareAsync(uri);
  }
  return 'shared';
}

export function createExpoGoServices(): HostServices {
  return {
    systemAppearance: nativeAppearance,
    DateTimePicker: NativeDateTimePicker,
    fileSharer: createFileSharer({ ...NATIVE_FILE_LIBRARIES, shareUris: shareUrisInSequence }),
    filePicker: createFilePicker(NATIVE_FILE_LIBRARIES.pickFiles),
  };
}
