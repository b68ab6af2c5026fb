import type { Coordinates } from '@mobility/domain';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { useAdapters } from '../../../adapters/adapters.ts';
import { Icon } from '../../../ui/icon.tsx';
import { Text } from '../../../ui/text.tsx';
import { useTheme } from '../../../ui/theme.tsx';
import { useToast } from '../../../ui/toast.tsx';
import { RADII, SIZES, SPACING } from '../../../ui/tokens.ts';
import { Touchable } from '../../../ui/touchable.tsx';
import { useSheet } from '../../../ui/use-sheet.ts';
import { NavigationAppSheet } from './navigation-app-sheet.tsx';
import { selectNavigationAppId } from './navigation-app-slice.ts';
import { NAVIGATION_APPS, type NavigationAppId } from './navigation-apps.ts';

/** Asks for the app on the first press, and again if the chosen app is not installed. */
export function NavigateButton({ destination }: { destination: Coordinates }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { linking } = useAdapters();
  const { showToast } = useToast();
  const chosenAppId = useSelector(selectNavigationAppId);
  const sheet = useSheet();

  function openApp(appId: NavigationAppId): void {
    const { name, createUrl } = NAVIGATION_APPS[appId];
    linking.openUrl(createUrl(destination)).catch(() => {
      showToast(t('driver.order.navigationFailed', { name }), 'danger');
      sheet.open();
    });
  }

  return (
    <>
      <Touchable
        onPress={() => (chosenAppId ? openApp(chosenAppId) : sheet.open())}
        style={[styles.button, { backgroundColor: colors.accentSurface }]}
      >
        <Icon icon={Navigation} color="accent" />
        <Text variant="captionStrong" color="accent">
          {t('driver.order.navigate')}
        </Text>
      </Touchable>
      <NavigationAppSheet isOpen={sheet.isOpen} onClose={sheet.close} onChoose={openApp} />
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.control,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.medium,
  },
});
