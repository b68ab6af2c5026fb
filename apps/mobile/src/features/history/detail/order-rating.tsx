import type { Order } from '@mobility/domain';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DiscardSheet } from '../../../navigation/discard-sheet.tsx';
import { Button } from '../../../ui/button.tsx';
import { Card } from '../../../ui/card.tsx';
import { ListRow } from '../../../ui/list-row.tsx';
import { ModalSheet } from '../../../ui/modal-sheet.tsx';
import { StarRating } from '../../../ui/star-rating.tsx';
import { Text } from '../../../ui/text.tsx';
import { useSheet } from '../../../ui/use-sheet.ts';
import { RatingCommentField } from '../../orders/ended/rating-comment-field.tsx';
import { useRatingForm } from '../../orders/ended/use-rating-form.ts';

/** Displays the customer's rating, or asks for one. */
export function OrderRating({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const sheet = useSheet();
  const { control, stars, setStars, isSending, sendRating, discardPrompt } = useRatingForm(
    order,
    sheet.close,
  );
  const question = t(`orders.rating.titles.${order.service}`);

  function startRating(starCount: number): void {
    setStars(starCount);
    sheet.open();
  }

  return (
    <>
      {order.rating ? (
        <Card paddingY="xs">
          <ListRow
            icon={Star}
            iconTone="bonusSolid"
            title={t('history.detail.yourRating')}
            subtitle={order.rating.comment}
            value={t('common.units.stars', { count: order.rating.stars })}
          />
        </Card>
      ) : (
        <Card gap="xs" paddingX="none">
          <Text variant="label" align="center">
            {question}
          </Text>
          <StarRating value={0} onChange={startRating} />
        </Card>
      )}
      <ModalSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={question}
        footer={
          <Button label={t('orders.rating.send')} isLoading={isSending} onPress={sendRating} />
        }
      >
        <StarRating value={stars} onChange={setStars} />
        <RatingCommentField control={control} />
      </ModalSheet>
      <DiscardSheet {...discardPrompt} title={t('orders.rating.discardTitle')} />
    </>
  );
}
