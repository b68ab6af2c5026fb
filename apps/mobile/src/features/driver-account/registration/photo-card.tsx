import { Image, type ImageSource } from 'expo-image';
import CarFront from 'lucide-react-native/icons/car-front';
import Check from 'lucide-react-native/icons/check';
import IdCard from 'lucide-react-native/icons/id-card';
import Plus from 'lucide-react-native/icons/plus';
import UserRound from 'lucide-react-native/icons/user-round';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PhotoSubject } from '../../../adapters/photo-picker/photo-picker-adapter.ts';
import { IconBadge } from '../../../ui/icon-badge.tsx';
import { Icon } from '../../../ui/icon.tsx';
import { ListRow } from '../../../ui/list-row.tsx';
import { ProgressRing } from '../../../ui/progress-ring.tsx';
import { useTheme } from '../../../ui/theme.tsx';
import { RADII, SPACING } from '../../../ui/tokens.ts';
import { Touchable } from '../../../ui/touchable.tsx';
import { useFrameStyle } from '../../../ui/use-frame-style.ts';

type PhotoStatus = 'empty' | 'uploading' | 'uploaded' | 'failed';

const STATUS_MARK_SIZE = 28;
const SUBJECT_ICONS = { licence: IdCard, portrait: UserRound, vehicle: CarFront };
const STATUS_BADGES = {
  empty: { icon: Plus, tone: 'primary' },
  uploaded: { icon: Check, tone: 'successSolid' },
  failed: { icon: X, tone: 'destructive' },
} as const;

interface PhotoCardProps {
  subject: PhotoSubject;
  status: PhotoStatus;
  /** Displayed while `status` is `uploading`. */
  sentFraction: number;
  source: ImageSource | null;
  isInvalid: boolean;
  onPress: () => void;
}

export function PhotoCard({
  subject,
  status,
  sentFraction,
  source,
  isInvalid,
  onPress,
}: PhotoCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const frameStyle = useFrameStyle('idle', isInvalid);
  const percent = Math.round(sentFraction * 100);

  const preview = (
    <View style={[styles.preview, { backgroundColor: colors.raised }]}>
      <Icon icon={SUBJECT_ICONS[subject]} size={26} color="textSecondary" />
      {source && (
        <Image source={source} contentFit="cover" alt="" style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
  const statusMark =
    status === 'uploading' ? (
      <ProgressRing
        role="progressbar"
        aria-label={t('driverAccount.photos.progress')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        fraction={sentFraction}
        size={STATUS_MARK_SIZE}
        strokeWidth={4}
        color="accent"
      />
    ) : (
      <IconBadge {...STATUS_BADGES[status]} size={STATUS_MARK_SIZE} />
    );

  return (
    <Touchable
      aria-busy={status === 'uploading'}
      isDisabled={status === 'uploading'}
      disabledOpacity={1}
      onPress={onPress}
      style={[styles.card, frameStyle]}
    >
      <ListRow
        leading={preview}
        title={t(`driverAccount.photos.${subject}.title`)}
        subtitle={
          status === 'empty'
            ? t(`driverAccount.photos.${subject}.hint`)
            : t(`driverAccount.photos.${status}`, { percent })
        }
        trailing={statusMark}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.xs, paddingLeft: SPACING.sm, paddingRight: SPACING.md },
  preview: {
    width: 64,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.small,
  },
});
