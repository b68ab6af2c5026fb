import { LANGUAGES } from '@mobility/domain';
import Languages from 'lucide-react-native/icons/languages';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWriteErrorToast } from '../../api/use-write-error-toast.ts';
import { useUpdateProfileMutation } from '../../common/account/profile-endpoints.ts';
import { useLanguage } from '../../i18n/use-language.ts';
import { ListRow } from '../../ui/list-row.tsx';
import { OptionSheet } from '../../ui/option-sheet.tsx';
import { useSheet } from '../../ui/use-sheet.ts';

export function LanguageRow(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const showWriteError = useWriteErrorToast();
  const sheet = useSheet();
  const [updateProfile] = useUpdateProfileMutation();

  return (
    <>
      <ListRow
        icon={Languages}
        title={t('auth.language')}
        subtitle={t(`auth.languageNames.${language}`)}
        hasChevron
        onPress={sheet.open}
      />
      <OptionSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('auth.language')}
        options={LANGUAGES.map((value) => ({ value, label: t(`auth.languageNames.${value}`) }))}
        value={language}
        onChange={(value) => void updateProfile({ language: value }).unwrap().catch(showWriteError)}
      />
    </>
  );
}
