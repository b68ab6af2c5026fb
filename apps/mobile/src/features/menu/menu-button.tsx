import Menu from 'lucide-react-native/icons/menu';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../ui/icon-button.tsx';
import { useSheet } from '../../ui/use-sheet.ts';
import { MenuSheet } from './menu-sheet.tsx';

/** The floating button of both home screens, with the menu of the current mode. */
export function MenuButton(): ReactElement {
  const { t } = useTranslation();
  const sheet = useSheet();

  return (
    <>
      <IconButton
        icon={Menu}
        label={t('home.menu.title')}
        variant="floating"
        onPress={sheet.open}
      />
      <MenuSheet isOpen={sheet.isOpen} onClose={sheet.close} />
    </>
  );
}
