import { MAX_TEXT_LENGTH } from '@ttobak/api';
import { type ComponentRef, type ReactNode, useRef, useState } from 'react';
import { Keyboard, TextInput, View } from 'react-native';

import { useOverlay } from '../../components/overlay/useOverlay';
import { Banner, Column, Icon, Touchable } from '../../components/ui';
import { CONTROL_HEIGHT, RADIUS, SPACING } from '../../constants/layout';
import { FONT_FAMILIES, MAX_FONT_SIZE_MULTIPLIER, TEXT_VARIANTS } from '../../constants/typography';
import { createSearchSession } from '../../domain/practice';
import { parseSearch } from '../../domain/search';
import { createStylesHook, useAppearance } from '../../hooks/useAppearance';
import { useProgress } from '../../hooks/useStores';
import { useStackNavigation } from '../navigation/routes';
import { RecentSearches } from './RecentSearches';

export function SearchField(): ReactNode {
  const navigation = useStackNavigation();
  const { theme, textScale, translator } = useAppearance();
  const { t } = translator;
  const styles = useStyles();
  const { reportSaveError } = useOverlay();
  const addRecentSearch = useProgress((state) => state.addRecentSearch);
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
  const [input, setInput] = useState('');
  const [error, setError] = useState<'noHangul' | 'tooLong' | null>(null);

  function updateInput(text: string): void {
    setInput(text);
    setError(null);
  }

  function clearInput(): void {
    inputRef.current?.clear();
    updateInput('');
  }

  function submitSearch(text: string): void {
    const search = parseSearch(text);
    if (search.kind === 'error') return setError(search.error);
    Keyboard.dismiss();
    if (search.kind === 'jamo')
      return navigation.navigate('Sound', { jamo: search.jamo, position: search.position });
    addRecentSearch(search.text).catch(reportSaveError);
    navigation.navigate('Practice', { session: createSearchSession(search.text) });
  }

  return (
    <Column gap="sm">
      <View style={[styles.field, error !== null && styles.invalidField]}>
        <Icon name="search" size={20} color="onSurfaceVariant" />
        {/* No `value` or `maxLength`: setting the text from JavaScript interrupts IME composition. */}
        <TextInput
          ref={inputRef}
          aria-label={t('home.search.placeholder')}
          placeholder={t('home.search.placeholder')}
          placeholderTextColor={theme.colors.onSurfaceVariant}
          keyboardAppearance={theme.isDark ? 'dark' : 'light'}
          enterKeyHint="search"
          submitBehavior="submit"
          autoCapitalize="none"
          autoCorrect={false}
          maxFontSizeMultiplier={MAX_FONT_SIZE_MULTIPLIER}
          onChangeText={updateInput}
          onSubmitEditing={({ nativeEvent }) => submitSearch(nativeEvent.text)}
          style={[styles.input, { fontSize: TEXT_VARIANTS.body.size * textScale }]}
        />
        {input !== '' && (
          <>
            <Touchable
              aria-label={t('home.search.clear')}
              onPress={clearInput}
              style={styles.button}
            >
              <Icon name="close-circle" size={20} color="onSurfaceVariant" />
            </Touchable>
            <Touchable
              aria-label={t('home.search.submit')}
              onPress={() => submitSearch(input)}
              style={styles.button}
            >
              <Icon name="arrow-forward-circle" size={34} color="primary" />
            </Touchable>
          </>
        )}
      </View>
      {error !== null && (
        <Banner
          icon="alert-circle"
          color="error"
          message={t(`home.search.${error}`, { max: MAX_TEXT_LENGTH })}
        />
      )}
      {input === '' && <RecentSearches onSelect={submitSearch} />}
    </Column>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  invalidField: { borderColor: colors.error },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: 10,
    color: colors.onSurface,
    fontFamily: FONT_FAMILIES[400],
  },
  button: { alignItems: 'center', justifyContent: 'center' },
}));
