import type { PlatformOSType } from 'react-native';

import type { ShareOutcome } from '@/services/files';

/**
 * Interprets react-native-share's `success`. Android reports the receiving activity's result code,
 * which most apps leave at "cancelled" after they have sent the file.
 */
export function getShareOutcome(isSuccess: boolean, platform: PlatformOSType): ShareOutcome {
  if (isSuccess) {
    return 'shared';
  }
  return platform === 'android' ? 'unknown' : 'cancelled';
}
