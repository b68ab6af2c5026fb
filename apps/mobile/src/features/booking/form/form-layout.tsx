import type { Service } from '@mobility/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../../navigation/routes.ts';
import { Screen } from '../../../ui/screen.tsx';
import { Text } from '../../../ui/text.tsx';
import { useIsShortScreen } from '../../../ui/use-is-short-screen.ts';

interface FormLayoutProps {
  service: Service;
  footer?: ReactNode;
  children: ReactNode;
}

/** On a short screen the title moves into the header, which makes one more field visible. */
export function FormLayout({ service, ...screenProps }: FormLayoutProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const title = t(`common.services.${service}`);
  const headerContent = (
    <Text role="heading" variant="section">
      {title}
    </Text>
  );
  const titleProps = useIsShortScreen() ? { headerContent } : { title };
  return <Screen {...screenProps} {...titleProps} onBack={() => navigation.goBack()} />;
}
