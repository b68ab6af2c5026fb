import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import Globe from 'lucide-react-native/icons/globe';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useLanguage } from '../../i18n/use-language.ts';
import { languageChosen } from '../../state/session-slice.ts';
import { Chip } from '../../ui/chip.tsx';
import { CityHero } from '../../ui/city-hero.tsx';
import { Column } from '../../ui/column.tsx';
import { MapTopBar } from '../../ui/map-top-bar.tsx';

/** The city illustration, with the switch to the other language. */
export function SignInHero(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const otherLanguage = useLanguage() === 'mn' ? 'en' : 'mn';
  return (
    <Column>
      {isFocused && <StatusBar style="light" />}
      <CityHero />
      <MapTopBar
        trailing={
          <Chip
            icon={Globe}
            tone="plain"
            label={t(`auth.languageNames.${otherLanguage}`)}
            onPress={() => dispatch(languageChosen(otherLanguage))}
          />
        }
      />
    </Column>
  );
}
