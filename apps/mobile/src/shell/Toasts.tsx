import { onlineManager } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import FlashMessage, { hideMessage, type MessageComponentProps } from 'react-native-flash-message';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWords } from '../i18n/useWords.ts';
import { Text, toast, Touchable, useLargeText, type ToastMessage } from '../kit/index.ts';
import { useStorageStatus } from '../storage/stored.ts';
import { column, corner, gap, themed } from '../theme/index.ts';
import { useFootHeight } from './Foot.tsx';

function Toast(props: MessageComponentProps): ReactElement {
  const styles = useStyles();
  const { message, action } = props.message as ToastMessage;
  const stacked = useLargeText() && !!action;
  return (
    <Animated.View
      role="alert"
      entering={FadeInDown.duration(180)}
      style={[styles.toast, stacked && styles.stacked]}
    >
      <Text colour="background" style={stacked ? styles.aboveAction : styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable
          onPress={() => {
            hideMessage();
            action.onPress();
          }}
        >
          <Text variant="control" colour="brandTint" style={styles.action}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Animated.View>
  );
}

export function Toasts(): ReactElement {
  const styles = useStyles();
  const { t } = useWords();
  const bottom = Math.max(useSafeAreaInsets().bottom, useFootHeight()) + gap.lg;
  const failedWrites = useStorageStatus((status) => status.failedWrites);

  useEffect(
    () =>
      onlineManager.subscribe((online) =>
        toast(t(online ? 'common.backOnline' : 'common.wentOffline')),
      ),
    [t],
  );
  useEffect(() => {
    if (failedWrites > 0) toast(t('common.saveFailed'));
  }, [failedWrites, t]);

  return (
    <View style={[styles.anchor, { bottom }]}>
      {/* Its own animation drops a toast that comes while the last one is leaving. */}
      <FlashMessage position="bottom" animated={false} MessageComponent={Toast} />
    </View>
  );
}

const useStyles = themed((palette) => ({
  anchor: { position: 'absolute', top: 0, left: gap.lg, right: gap.lg, pointerEvents: 'box-none' },
  toast: {
    ...column,
    maxWidth: 480,
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.sm,
    paddingHorizontal: gap.lg,
    borderRadius: corner.control,
    backgroundColor: palette.text,
    boxShadow: `0 4px 12px ${palette.shadow}`,
  },
  stacked: { flexDirection: 'column', alignItems: 'stretch', gap: 0 },
  aboveAction: { marginTop: gap.sm },
  message: { flex: 1, marginVertical: gap.md },
  action: { textAlign: 'right', textDecorationLine: 'underline' },
}));
