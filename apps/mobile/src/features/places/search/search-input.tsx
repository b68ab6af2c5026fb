import { MAX_QUERY_LENGTH } from '@mobility/domain';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../../../ui/icon.tsx';
import { TextInput } from '../../../ui/text-input.tsx';
import { SPACING } from '../../../ui/tokens.ts';
import { Touchable } from '../../../ui/touchable.tsx';

interface SearchInputProps {
  label: string;
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

/** The content of a `RouteStop` whose address the user is typing. */
export function SearchInput({ label, ...inputProps }: SearchInputProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <TextInput
        role="searchbox"
        aria-label={label}
        autoFocus
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        style={styles.input}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <Touchable
          aria-label={t('common.actions.clear')}
          hitSlop={SPACING.lg}
          onPress={() => inputProps.onChangeText('')}
        >
          <Icon icon={CircleX} color="textSecondary" />
        </Touchable>
      )}
    </>
  );
}

const styles = StyleSheet.create({ input: { flex: 1, alignSelf: 'stretch' } });
