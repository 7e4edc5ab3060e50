import { TypesetterContext, type Typesetter } from '@lailo/mobile/src/kit/typesetter.ts';
import { useMemo, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, Text, TextInput, type TextProps, type TextStyle } from 'react-native';
import { usePhone } from './phone.ts';

type Sized = Pick<TextProps, 'style' | 'allowFontScaling' | 'maxFontSizeMultiplier'>;

/** React Native's rule, which react-native-web leaves out. A cap of 0 means none. */
function useEnlarged({ style, allowFontScaling = true, maxFontSizeMultiplier }: Sized): TextStyle {
  const fontScale = usePhone((phone) => phone.fontScale);
  const scale = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier || Infinity) : 1;
  const { fontSize, lineHeight } = StyleSheet.flatten(style) ?? {};
  return { fontSize: fontSize && fontSize * scale, lineHeight: lineHeight && lineHeight * scale };
}

function EnlargedText(props: TextProps): ReactElement {
  return <Text {...props} style={[props.style, useEnlarged(props)]} />;
}

function EnlargedInput(props: ComponentProps<Typesetter['TextInput']>): ReactElement {
  return <TextInput {...props} style={[props.style, useEnlarged(props)]} />;
}

/** Draws the app's text at the pretend phone's size. */
export function TextSize({ children }: { children: ReactNode }): ReactElement {
  const fontScale = usePhone((phone) => phone.fontScale);
  const typesetter = useMemo(
    // At 100%, where the app is timed, text costs no more than it does on a phone.
    () => ({ fontScale, Text: fontScale === 1 ? Text : EnlargedText, TextInput: EnlargedInput }),
    [fontScale],
  );
  return <TypesetterContext value={typesetter}>{children}</TypesetterContext>;
}
