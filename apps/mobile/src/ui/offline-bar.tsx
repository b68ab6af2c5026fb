import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from './icon.tsx';
import { Row } from './row.tsx';
import { Text } from './text.tsx';
import { useTheme } from './theme.tsx';

/** Dark in both color schemes. It extends under the status bar, which must use its light style. */
export function OfflineBar({ message }: { message: string }): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={{ paddingTop: insets.top, backgroundColor: colors.offlineBar }}>
      <Row accessible role="alert" aria-live="polite" justify="center" paddingX="lg" paddingY="sm">
        <Icon icon={WifiOff} size={16} color="onOfflineBar" />
        <Text variant="captionStrong" color="onOfflineBar" style={styles.message}>
          {message}
        </Text>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  message: { flexShrink: 1 },
});
