import Menu from 'lucide-react-native/icons/menu';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes.ts';
import { IconButton } from '../../ui/icon-button.tsx';
import { MenuSheet } from './menu-sheet.tsx';

/** The floating button of both home screens, with the menu of the current mode. */
export function MenuButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [isOpen, setIsOpen] = useState(false);

  // The sheet would cover the next screen, whether a menu item or an incoming offer opens it.
  useEffect(() => navigation.addListener('blur', () => setIsOpen(false)), [navigation]);

  return (
    <>
      <IconButton
        icon={Menu}
        label={t('home.menu.title')}
        variant="floating"
        onPress={() => setIsOpen(true)}
      />
      <MenuSheet isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
