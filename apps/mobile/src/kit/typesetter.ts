import { createContext, type ComponentType, type RefAttributes } from 'react';
import { Text, TextInput, type TextInputProps, type TextProps } from 'react-native';

/** What draws text at the rider's size. A phone does so itself; a host that can't provides one. */
export interface Typesetter {
  Text: ComponentType<TextProps>;
  TextInput: ComponentType<TextInputProps & RefAttributes<TextInput>>;
  /** In place of the window's. */
  fontScale?: number;
}

export const TypesetterContext = createContext<Typesetter>({ Text, TextInput });
