import type { Language } from '@mobility/domain';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, useColorScheme } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { createI18n } from '../i18n/create-i18n.ts';
import { getDeviceLanguage } from '../i18n/get-device-language.ts';
import { Button } from '../ui/button.tsx';
import { Column } from '../ui/column.tsx';
import { EmptyState } from '../ui/empty-state.tsx';
import { ThemeProvider } from '../ui/theme.tsx';
import { COLORS } from '../ui/tokens.ts';

interface FailureScreenProps {
  /** Null follows the device language. */
  language: Language | null;
  onRetry: () => void;
}

/** Replaces the whole app, so it uses neither the store nor the app's providers. */
export function FailureScreen({ language, onRetry }: FailureScreenProps): ReactElement {
  const [{ t }] = useState(() => createI18n(language ?? getDeviceLanguage()));
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <ThemeProvider colorScheme={colorScheme}>
      <StatusBar style="auto" />
      <SafeAreaView style={[styles.screen, { backgroundColor: COLORS[colorScheme].background }]}>
        <ScrollView contentContainerStyle={styles.content}>
          <EmptyState
            illustration="error"
            title={t('device.failure.title')}
            message={t('device.failure.message')}
          />
        </ScrollView>
        <Column paddingX="lg" paddingY="lg">
          <Button label={t('common.actions.retry')} onPress={onRetry} />
        </Column>
      </SafeAreaView>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1 },
});
