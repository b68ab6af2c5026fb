import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { useAppNavigation } from '../../navigation/routes.ts';
import { modeChosen, selectMode } from '../../state/session-slice.ts';
import { Card } from '../../ui/card.tsx';
import { Illustration } from '../../ui/illustration.tsx';
import { ListRow } from '../../ui/list-row.tsx';

/** Switches to the other mode, or leads a customer to the driver registration. */
export function ModeCard({ isRegisteredDriver }: { isRegisteredDriver: boolean }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useAppNavigation();
  const nextMode = useSelector(selectMode) === 'driver' ? 'customer' : 'driver';
  const needsRegistration = nextMode === 'driver' && !isRegisteredDriver;
  const { title, subtitle, onPress } = needsRegistration
    ? {
        title: t('home.menu.DriverRegistration'),
        subtitle: t('home.menu.registrationHint'),
        onPress: () => navigation.navigate('DriverRegistration'),
      }
    : {
        title: t(`home.menu.${nextMode}Mode`),
        subtitle: t(`home.menu.${nextMode}ModeHint`),
        onPress: () => dispatch(modeChosen(nextMode)),
      };

  return (
    <Card tone="accent" paddingY="xs" aria-label={title} onPress={onPress}>
      <ListRow
        title={title}
        subtitle={subtitle}
        trailing={
          <Illustration name={nextMode === 'driver' ? 'driverHire' : 'standard'} width={80} />
        }
      />
    </Card>
  );
}
