import { formatMoney, SIGNUP_BONUS } from '@mobility/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Banner } from '../../ui/banner.tsx';
import { bonusBannerDismissed, selectIsBonusBannerVisible } from './signup-bonus-slice.ts';

export function SignupBonusBanner(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isVisible = useSelector(selectIsBonusBannerVisible);
  if (!isVisible) {
    return null;
  }
  return (
    <Banner
      tone="bonus"
      title={t('auth.bonus.title')}
      message={t('auth.bonus.message', { amount: formatMoney(SIGNUP_BONUS) })}
      onDismiss={() => dispatch(bonusBannerDismissed())}
    />
  );
}
