import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from './column.tsx';

/** A column of skeletons that a screen reader announces as one loading indicator. */
export function SkeletonGroup(columnProps: ComponentProps<typeof Column>): ReactElement {
  const { t } = useTranslation();
  return <Column accessible role="progressbar" aria-label={t('common.loading')} {...columnProps} />;
}
