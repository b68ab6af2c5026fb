import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row } from './row.tsx';
import { useTheme } from './theme.tsx';
import { Touchable } from './touchable.tsx';

const STAR_COUNTS = [1, 2, 3, 4, 5];

interface StarRatingProps {
  /** 0 before the first choice. */
  value: number;
  onChange: (starCount: number) => void;
}

export function StarRating({ value, onChange }: StarRatingProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Row role="radiogroup" gap="none" justify="center">
      {STAR_COUNTS.map((starCount) => {
        const isFilled = starCount <= value;
        return (
          <Touchable
            key={starCount}
            role="radio"
            aria-label={t('common.units.stars', { count: starCount })}
            aria-checked={starCount === value}
            onPress={() => onChange(starCount)}
            pressedScale={0.85}
            style={styles.star}
          >
            <Star
              size={44}
              strokeWidth={1}
              color={isFilled ? colors.bonus : colors.outline}
              fill={isFilled ? colors.bonus : colors.surface}
            />
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  star: { padding: 6 },
});
