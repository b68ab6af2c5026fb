import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes.ts';
import { IconButton } from '../../ui/icon-button.tsx';

export function MapBackButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <IconButton
      icon={ArrowLeft}
      label={t('common.actions.back')}
      variant="floating"
      onPress={() => navigation.goBack()}
    />
  );
}
