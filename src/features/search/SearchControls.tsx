import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';

import { MAX_SEARCH_LENGTH, MIN_SEARCH_LENGTH } from '@/api/hooks/useBookSearch';
import { Chip } from '@/components/Chip';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { spacing } from '@/theme/tokens';
import { fontScaleLimits } from '@/theme/typography';

import type { SearchInput } from './useSearchInput';

export function SearchControls({ input }: { input: SearchInput }): ReactElement {
  const { text, by, setText, setField, submitSearch } = input;
  const fieldRef = useRef<TextInput>(null);
  const isTooShort = text !== '' && text.trim().length < MIN_SEARCH_LENGTH;

  function clearText(): void {
    setText('');
    fieldRef.current?.focus();
  }

  return (
    <View style={styles.controls}>
      <TextField
        ref={fieldRef}
        label="Search books"
        isLabelHidden
        icon={Search}
        placeholder={by === 'title' ? 'Search by title' : 'Search by author'}
        value={text}
        maxLength={MAX_SEARCH_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        onChangeText={setText}
        onSubmitEditing={() => submitSearch({ query: text, by })}
        trailing={
          text !== '' && (
            <IconButton
              icon={X}
              variant="ghost"
              accessibilityLabel="Clear search"
              onPress={clearText}
            />
          )
        }
      />
      <View style={styles.row}>
        <View role="radiogroup" aria-label="Search by" style={styles.chips}>
          <Chip label="Title" isSelected={by === 'title'} onPress={() => setField('title')} />
          <Chip label="Author" isSelected={by === 'author'} onPress={() => setField('author')} />
        </View>
        {isTooShort && (
          <Text
            aria-live="polite"
            variant="small"
            color="accentText"
            align="right"
            maxFontSizeMultiplier={fontScaleLimits.compact}
            style={styles.hint}
          >
            Type at least {MIN_SEARCH_LENGTH} characters
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm, marginBottom: -spacing.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  chips: { flexDirection: 'row', gap: spacing.sm },
  hint: { flexGrow: 1, flexBasis: 100 },
});
