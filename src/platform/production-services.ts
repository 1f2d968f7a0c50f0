import * as expoIap from 'expo-iap';
import * as expoLocalization from 'expo-localization';
import { Platform } from 'react-native';
import NativeShare from 'react-native-share';

import type { ShareOutcome } from '@/services/files';
import type { Services } from '@/services/services';

import { createRandomId } from './create-random-id';
import { createExpoIapStoreBilling } from './expo-iap-store-billing';
import { createExpoLocalization } from './expo-localization-service';
import { createFilePicker } from './file-picker';
import { createFileSharer } from './file-sharer';
import { nativeAppearance } from './native-appearance';
import { NativeDateTimePicker } from './native-date-time-picker';
import { NATIVE_FILE_LIBRARIES } from './native-file-libraries';
import { createPrivateSqliteDriver } from './private-sqlite-driver';
import { getShareOutcome } from './share-outcome';
import { createNativeSurfaceServices } from './surfaces/native-surface-services';
import { createSystemClock } from './system-clock';

async function shareUris(urls: string[], type: string): Promise<ShareOutcome> {
  const { success } = await NativeShare.open({ urls, type, failOnCancel: false });
  return getShareOutcome(success, Platform.OS);
}

export function createProductionServices(): Services {
  const clock = createSystemClock();
  return {
    clock,
    localization: createExpoLocalization(expoLocalization),
    systemAppearance: nativeAppearance,
    createId: createRandomId,
    sqliteDriver: createPrivateSqliteDriver(),
    DateTimePicker: NativeDateTimePicker,
    fileSharer: createFileSharer({ ...NATIVE_FILE_LIBRARIES, shareUris }),
    filePicker: createFilePicker(NATIVE_FILE_LIBRARIES),
    storeBilling: createExpoIapStoreBilling(expoIap, Platform.OS, clock),
    ...createNativeSurfaceServices(clock),
  };
}
