import MapIcon from 'lucide-react-native/icons/map';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { OptionSheet } from '../../../ui/option-sheet.tsx';
import { navigationAppChosen, selectNavigationAppId } from './navigation-app-slice.ts';
import { AVAILABLE_APP_IDS, NAVIGATION_APPS, type NavigationAppId } from './navigation-apps.ts';

const OPTIONS = AVAILABLE_APP_IDS.map((appId) => ({
  value: appId,
  label: NAVIGATION_APPS[appId].name,
  icon: MapIcon,
}));

interface NavigationAppSheetProps {
  isOpen: boolean;
  onClose: () => void;
  onChoose?: (appId: NavigationAppId) => void;
}

/** Stores the choice for later orders. */
export function NavigationAppSheet({
  onChoose,
  ...sheetProps
}: NavigationAppSheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const chosenAppId = useSelector(selectNavigationAppId);

  function chooseApp(appId: NavigationAppId): void {
    dispatch(navigationAppChosen(appId));
    onChoose?.(appId);
  }

  return (
    <OptionSheet
      {...sheetProps}
      title={t('driver.order.navigationApp')}
      options={OPTIONS}
      value={chosenAppId}
      onChange={chooseApp}
    />
  );
}
