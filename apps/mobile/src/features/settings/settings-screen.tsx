import MessageCircleMore from 'lucide-react-native/icons/message-circle-more';
import Phone from 'lucide-react-native/icons/phone';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { formatInternationalPhone } from '../../i18n/format-international-phone.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { selectUser } from '../../state/session-slice.ts';
import { Column } from '../../ui/column.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Screen } from '../../ui/screen.tsx';
import { SectionTitle } from '../../ui/section-title.tsx';
import { ModeCard } from '../menu/mode-card.tsx';
import { DeleteAccountRow } from './delete-account-row.tsx';
import { LanguageRow } from './language-row.tsx';
import { NotificationSetting } from './notification-setting.tsx';
import { ProfileFieldRow } from './profile-field-row.tsx';
import { SignOutRow } from './sign-out-row.tsx';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement | null {
  const { t } = useTranslation();
  const user = useSelector(selectUser);
  if (!user) {
    return null;
  }

  const isDriver = user.role === 'driver';
  return (
    <Screen title={t('settings.title')} onBack={() => navigation.goBack()} gap="none">
      <ModeCard isRegisteredDriver={isDriver} />
      <Column>
        <SectionTitle>{t('settings.profile')}</SectionTitle>
        <ProfileFieldRow field="name" value={user.name} />
        <ListRow
          icon={Phone}
          title={t('settings.phone')}
          subtitle={formatInternationalPhone(user.phone)}
        />
        <ProfileFieldRow field="email" value={user.email} placeholder={t('settings.email.empty')} />

        <SectionTitle>{t('settings.preferences')}</SectionTitle>
        <LanguageRow />
        <NotificationSetting isEnabled={user.notificationsEnabled} />
        <ListRow
          icon={Star}
          title={t('home.menu.SavedPlaces')}
          hasChevron
          onPress={() => navigation.navigate('SavedPlaces')}
        />

        <SectionTitle>{t('settings.account')}</SectionTitle>
        <ListRow
          icon={MessageCircleMore}
          title={t('history.support.contactOffice')}
          hasChevron
          onPress={() => navigation.navigate('Support', {})}
        />
        <ListRow
          icon={ShieldCheck}
          title={t('auth.privacy.title')}
          hasChevron
          onPress={() => navigation.navigate('PrivacyNotice')}
        />
        <SignOutRow isDriver={isDriver} />
        <DeleteAccountRow isDriver={isDriver} />
      </Column>
    </Screen>
  );
}
