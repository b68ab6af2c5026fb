import Check from 'lucide-react-native/icons/check';
import MessageSquare from 'lucide-react-native/icons/message-square';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../ui/button.tsx';
import { Chip } from '../../../ui/chip.tsx';
import { ModalSheet } from '../../../ui/modal-sheet.tsx';
import { useSheet } from '../../../ui/use-sheet.ts';
import { NoteField } from '../form/note-field.tsx';
import type { Booking } from '../use-booking.ts';

/** Opens a sheet that edits the booking's note directly, so that closing it loses no text. */
export function NoteButton({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation();
  const sheet = useSheet();
  const hasNote = booking.note.trim() !== '';
  return (
    <>
      <Chip
        icon={hasNote ? Check : MessageSquare}
        tone={hasNote ? 'accent' : 'neutral'}
        label={t('common.note')}
        onPress={sheet.open}
      />
      <ModalSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('booking.noteForDriver')}
        footer={<Button label={t('common.actions.done')} onPress={sheet.close} />}
      >
        <NoteField booking={booking} isLabelHidden autoFocus />
      </ModalSheet>
    </>
  );
}
