import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Caption, Touchable, type Action } from '../../kit/index.ts';
import { gap } from '../../theme/index.ts';

interface ListTitleProps {
  caption: string;
  /** Narrows or widens what is listed. */
  filter: Action | undefined;
  /** On the sheet's handle, it has one line. */
  onHandle: boolean;
}

/** Says around where, and how far, the list looks. */
export function ListTitle({ caption, filter, onHandle }: ListTitleProps): ReactElement {
  return (
    <View style={[styles.title, onHandle ? styles.oneLine : styles.wrapping]}>
      <Caption bold numberOfLines={onHandle ? 1 : undefined} style={styles.caption}>
        {caption}
      </Caption>
      {filter && (
        <Touchable onPress={filter.onPress} style={styles.filter}>
          <Caption bold colour="brand">
            {filter.label}
          </Caption>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  title: { flexDirection: 'row', alignItems: 'flex-end', columnGap: gap.xs, paddingLeft: gap.xs },
  oneLine: { flex: 1, marginLeft: gap.lg },
  wrapping: { flexWrap: 'wrap' },
  caption: { flexGrow: 1, marginBottom: gap.sm, userSelect: 'none' },
  filter: { justifyContent: 'flex-end', paddingBottom: gap.sm },
});
