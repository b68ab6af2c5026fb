import { arktypeResolver } from '@hookform/resolvers/arktype';
import { completeProfileSchema, LANGUAGES, MAX_NAME_LENGTH } from '@mobility/domain';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useWriteErrorToast } from '../../api/use-write-error-toast.ts';
import { useEndSessionMutation } from '../../common/account/account-endpoints.ts';
import { useLanguage } from '../../i18n/use-language.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { languageChosen, signedOut } from '../../state/session-slice.ts';
import { Banner } from '../../ui/banner.tsx';
import { Button } from '../../ui/button.tsx';
import { Column } from '../../ui/column.tsx';
import { FormTextField } from '../../ui/form-text-field.tsx';
import { Screen } from '../../ui/screen.tsx';
import { SegmentedControl } from '../../ui/segmented-control.tsx';
import { Text } from '../../ui/text.tsx';
import { useCompleteProfileMutation } from './auth-endpoints.ts';

const formSchema = completeProfileSchema.pick('name');

export function ProfileSetupScreen({ navigation }: ScreenProps<'ProfileSetup'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const language = useLanguage();
  const showWriteError = useWriteErrorToast();
  const [completeProfile, { isLoading }] = useCompleteProfileMutation();
  const [endSession, { isLoading: isSigningOut }] = useEndSessionMutation();
  const { control, handleSubmit } = useForm({
    resolver: arktypeResolver(formSchema),
    defaultValues: { name: '' },
  });
  const submitProfile = handleSubmit(({ name }) =>
    completeProfile({ name, language }).unwrap().catch(showWriteError),
  );

  async function signOut(): Promise<void> {
    // The account holds no data yet, so a failed request does not block the sign-out.
    await endSession({ isDriver: false });
    dispatch(signedOut('requested'));
  }

  return (
    <Screen
      title={t('auth.profile.title')}
      subtitle={t('auth.profile.subtitle')}
      headerAction={
        <Button
          variant="text"
          size="small"
          label={t('auth.code.changeNumber')}
          isLoading={isSigningOut}
          onPress={() => void signOut()}
        />
      }
      gap="xl"
      footer={
        <Button
          label={t('common.actions.continue')}
          isLoading={isLoading}
          onPress={() => void submitProfile()}
        />
      }
    >
      <FormTextField
        control={control}
        name="name"
        label={t('auth.profile.name')}
        errorMessage={t('auth.profile.nameError')}
        maxLength={MAX_NAME_LENGTH}
        autoFocus
        autoCapitalize="words"
        autoComplete="given-name"
        enterKeyHint="done"
      />
      <Column gap="sm">
        <Text variant="label">{t('auth.language')}</Text>
        <SegmentedControl
          label={t('auth.language')}
          options={LANGUAGES.map((value) => ({ value, label: t(`auth.languageNames.${value}`) }))}
          value={language}
          onChange={(value) => dispatch(languageChosen(value))}
        />
      </Column>
      <Banner
        icon={ShieldCheck}
        message={t('auth.profile.consent')}
        action={{
          label: t('auth.privacy.title'),
          onPress: () => navigation.navigate('PrivacyNotice'),
        }}
      />
    </Screen>
  );
}
