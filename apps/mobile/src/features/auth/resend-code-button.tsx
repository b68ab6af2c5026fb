import { formatCountdown } from '@mobility/domain';
import { millisecondsInSecond } from 'date-fns/constants';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CodeDelivery } from '../../navigation/routes.ts';
import { useServerTime } from '../../state/use-server-time.ts';
import { Button } from '../../ui/button.tsx';
import { SPACING } from '../../ui/tokens.ts';
import { useCodeRequest } from './use-code-request.ts';

interface ResendCodeButtonProps {
  phone: string;
  /** Counted from the mount, so a new `key` restarts the countdown. */
  delaySeconds: number;
  onDelivery: (delivery: CodeDelivery) => void;
}

export function ResendCodeButton({
  phone,
  delaySeconds,
  onDelivery,
}: ResendCodeButtonProps): ReactElement {
  const { t } = useTranslation();
  const { requestCode, isRequesting } = useCodeRequest();
  const nowMs = useServerTime(millisecondsInSecond).getTime();
  const delayMs = delaySeconds * millisecondsInSecond;
  const [resendAtMs] = useState(nowMs + delayMs);
  // A correction of the clock offset can move `nowMs` backwards.
  const remainingMs = Math.min(resendAtMs - nowMs, delayMs);

  async function resendCode(): Promise<void> {
    const delivery = await requestCode(phone);
    if (delivery) {
      onDelivery(delivery);
    }
  }

  return (
    <View style={styles.container}>
      <Button
        variant="text"
        icon={RotateCw}
        size="small"
        label={
          remainingMs > 0
            ? t('auth.code.resendIn', { countdown: formatCountdown(remainingMs) })
            : t('auth.code.resend')
        }
        isDisabled={remainingMs > 0}
        isLoading={isRequesting}
        onPress={() => void resendCode()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Aligns the icon, not the padded touch target, with the screen's content.
  container: { alignSelf: 'flex-start', marginLeft: -SPACING.md },
});
