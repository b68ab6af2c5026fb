import type { Coordinates } from '@mobility/domain';
import Navigation from 'lucide-react-native/icons/navigation';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useAdapters } from '../../../adapters/adapters.ts';
import { Chip } from '../../../ui/chip.tsx';
import { useToast } from '../../../ui/toast.tsx';
import { NavigationAppSheet } from './navigation-app-sheet.tsx';
import { selectNavigationAppId } from './navigation-app-slice.ts';
import { NAVIGATION_APPS, type NavigationAppId } from './navigation-apps.ts';

/** Asks for the app on the first press, and again if the chosen app is not installed. */
export function NavigateButton({ destination }: { destination: Coordinates }): ReactElement {
  const { t } = useTranslation();
  const { linking } = useAdapters();
  const { showToast } = useToast();
  const chosenAppId = useSelector(selectNavigationAppId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openApp(appId: NavigationAppId): void {
    const { name, createUrl } = NAVIGATION_APPS[appId];
    linking.openUrl(createUrl(destination)).catch(() => {
      showToast(t('driver.order.navigationFailed', { name }), 'danger');
      setIsSheetOpen(true);
    });
  }

  return (
    <>
      <Chip
        label={t('driver.order.navigate')}
        icon={Navigation}
        tone="accent"
        onPress={() => (chosenAppId ? openApp(chosenAppId) : setIsSheetOpen(true))}
      />
      <NavigationAppSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        onChoose={openApp}
      />
    </>
  );
}
