import Eye from 'lucide-react-native/icons/eye';
import Globe from 'lucide-react-native/icons/globe';
import MapPin from 'lucide-react-native/icons/map-pin';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/routes.ts';
import { Column } from '../../ui/column.tsx';
import { IconBadge } from '../../ui/icon-badge.tsx';
import { Row } from '../../ui/row.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Text } from '../../ui/text.tsx';

const SECTIONS = [
  { name: 'collected', icon: UserRound },
  { name: 'location', icon: MapPin },
  { name: 'visibility', icon: Eye },
  { name: 'providers', icon: Globe },
  { name: 'deletion', icon: Trash },
] as const;

export function PrivacyNoticeScreen({ navigation }: ScreenProps<'PrivacyNotice'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('auth.privacy.title')}
      subtitle={t('auth.privacy.subtitle')}
      gap="xl"
      onBack={() => navigation.goBack()}
    >
      {SECTIONS.map(({ name, icon }) => (
        <Row key={name} gap="md" align="flex-start">
          <IconBadge icon={icon} tone="accent" />
          <Column flex={1} gap="xs">
            <Text role="heading" variant="label">
              {t(`auth.privacy.${name}.title`)}
            </Text>
            <Text variant="bodySmall" color="textSecondary">
              {t(`auth.privacy.${name}.body`)}
            </Text>
          </Column>
        </Row>
      ))}
    </Screen>
  );
}
