import { BottomSheetTextInput, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useContext, useState, type ReactElement, type Ref } from 'react';
import { Platform, type TextInput, type TextInputProps } from 'react-native';
import { useWords } from '../i18n/useWords.ts';
import { corner, gap, MAX_TEXT_SCALE, themed, typeScale, usePalette } from '../theme/index.ts';
import { Icon, IconButton, type Glyph } from './Icon.tsx';
import { Inline, Stack } from './Stack.tsx';
import { Caption } from './Text.tsx';
import { useCramped } from './TextWindow.tsx';
import { TypesetterContext } from './typesetter.ts';

// The sheet's own input lifts the sheet above a phone's keyboard.
const SheetInput = Platform.select({ native: BottomSheetTextInput as unknown as typeof TextInput });

interface TextFieldProps extends TextInputProps {
  label: string;
  value: string;
  onChangeText(text: string): void;
  glyph?: Glyph;
  error?: string | undefined;
  ref?: Ref<TextInput>;
}

export function TextField({ label, glyph, error, ...input }: TextFieldProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const { t } = useWords();
  const [focused, setFocused] = useState(false);
  const typesetter = useContext(TypesetterContext);
  const Input = (useBottomSheetInternal(true) && SheetInput) || typesetter.TextInput;
  return (
    <Stack space="xs">
      <Inline style={[styles.field, focused && styles.focused, !!error && styles.wrong]}>
        {glyph && <Icon glyph={glyph} />}
        <Input
          aria-label={label}
          placeholder={label}
          placeholderTextColor={palette.muted}
          selectionColor={palette.brand}
          autoCorrect={false}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          {...input}
          style={styles.input}
          onFocus={(event) => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
        />
        {input.value !== '' && (
          <IconButton
            glyph={X}
            size={18}
            colour="muted"
            label={t('common.clear')}
            onPress={() => input.onChangeText('')}
          />
        )}
      </Inline>
      {!!error && (
        <Caption role="alert" colour="arriving">
          {error}
        </Caption>
      )}
    </Stack>
  );
}

/** A prompt can't wrap, so with large text it is one word. */
export function SearchField(props: TextFieldProps): ReactElement {
  const { t } = useWords();
  const placeholder = useCramped() ? t('common.tabs.Search') : props.label;
  return <TextField glyph={Search} placeholder={placeholder} {...props} />;
}

const useStyles = themed((palette) => ({
  field: {
    paddingLeft: gap.md,
    borderRadius: corner.card,
    borderWidth: 2,
    borderColor: palette.rule,
    backgroundColor: palette.card,
  },
  focused: { borderColor: palette.brand },
  wrong: { borderColor: palette.arriving },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    fontSize: typeScale.heading.fontSize,
    color: palette.text,
    // The field's border shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
