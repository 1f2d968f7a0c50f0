import { shareAsync } from 'expo-sharing';

import { createFilePicker } from '@/platform/file-picker';
import { createFileSharer } from '@/platform/file-sharer';
import { nativeAppearance } from '@/platform/native-appearance';
import { NativeDateTimePicker } from '@/platform/native-date-time-picker';
import { NATIVE_FILE_LIBRARIES } from '@/platform/native-file-libraries';

import type { HostServices } from './browser-services';

/** Expo Go lacks react-native-share, so each file gets a share sheet of its own, without a result. */
async function shareUrisInSequence(uris: string[]): Promise<'unknown'> {
  for (const uri of uris) {
    await shareAsync(uri);
  }
  return 'unknown';
}

export function createExpoGoServices(): HostServices {
  return {
    systemAppearance: nativeAppearance,
    DateTimePicker: NativeDateTimePicker,
    fileSharer: createFileSharer({ ...NATIVE_FILE_LIBRARIES, shareUris: shareUrisInSequence }),
    filePicker: createFilePicker(NATIVE_FILE_LIBRARIES),
  };
}
