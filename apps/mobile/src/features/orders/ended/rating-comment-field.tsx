import { MAX_COMMENT_LENGTH } from '@mobility/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../ui/form-text-field.tsx';
import type { RatingFormState } from './use-rating-form.ts';

export function RatingCommentField({ control }: Pick<RatingFormState, 'control'>): ReactElement {
  const { t } = useTranslation();
  return (
    <FormTextField
      control={control}
      name="comment"
      label={t('orders.rating.comment')}
      placeholder={t('orders.rating.comment')}
      isLabelHidden
      multiline
      maxLength={MAX_COMMENT_LENGTH}
      errorMessage={t('errors.validation_failed')}
    />
  );
}
