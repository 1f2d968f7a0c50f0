import IconPhone from '@tabler/icons-react-native/IconPhone';
import { type ReactElement, useState } from 'react';
import { Linking } from 'react-native';

import { Button } from '@/components/button';
import { useFormatter } from '@/components/environment';
import { ErrorText } from '@/components/error-text';
import { preventBreaks } from '@/components/line-breaks';
import { Notice } from '@/components/notice';
import { FEVER_THRESHOLD_CELSIUS } from '@/domain/editing/fever';
import { getDialUrl } from '@/domain/labor/phone-number';
import { useProfile } from '@/state/app-state-hooks';

export function FeverNotice(): ReactElement {
  const { formatTemperature } = useFormatter();
  const phoneNumber = useProfile().careProviderPhoneNumber;
  const [hasCallFailed, setHasCallFailed] = useState(false);
  const threshold = preventBreaks(formatTemperature(FEVER_THRESHOLD_CELSIUS));
  return (
    <Notice
      tone="temperature"
      glyph={IconPhone}
      title="Call a doctor now"
      message={`A baby under three months with a temperature of ${threshold} or above needs to be checked, even if they seem well.`}
    >
      {phoneNumber !== null && (
        <Button
          label={`Call ${phoneNumber}`}
          size="compact"
          tone="contraction"
          onPress={() =>
            Linking.openURL(getDialUrl(phoneNumber)).catch(() => setHasCallFailed(true))
          }
        />
      )}
      <ErrorText message={hasCallFailed ? `Couldn’t start the call. Dial ${phoneNumber}.` : null} />
    </Notice>
  );
}
