import { createContext, useContext, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { MessageId, Values } from '@/i18n/i18n';
import { useI18n } from '@/i18n/use-i18n';
import { Text } from './text';
import { RADIUS, SPACE, TOUCH_TARGET, useColours } from './theme';
import { Touch } from './touch';

export interface Toast {
  message: MessageId;
  values?: Values;
  undo?: () => unknown;
}

export const ToastContext = createContext<(toast?: Toast) => void>(() => {});
export const useToast = () => useContext(ToastContext);

const MILLISECONDS = { plain: 3500, withUndo: 8000 };
/** Clears the tab bar and the grade buttons. */
const LIFT = 92;

export function ToastView({ toast }: { toast?: Toast }) {
  const { t } = useI18n();
  const show = useToast();
  const { ink } = useColours();
  const bottom = useSafeAreaInsets().bottom + LIFT;
  const text = toast ? t(toast.message, toast.values) : '';

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(text);
    const timer = setTimeout(() => show(undefined), MILLISECONDS[toast.undo ? 'withUndo' : 'plain']);
    return () => clearTimeout(timer);
  }, [toast, text, show]);

  function undo() {
    show(undefined);
    toast?.undo?.();
  }

  return (
    <View role="alert" style={[styles.region, { bottom }]}>
      {toast && (
        <View style={[styles.toast, toast.undo && styles.wide, { backgroundColor: ink }]}>
          <Text tone="paper" style={[styles.text, toast.undo && styles.beside]}>
            {text}
          </Text>
          {toast.undo && (
            <Touch onPress={undo}>
              <Text strong tone="paper" style={styles.undo}>
                {t('undo')}
              </Text>
            </Touch>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  region: {
    position: 'absolute',
    left: SPACE.l,
    right: SPACE.l,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.l,
    maxWidth: '100%',
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACE.l,
    borderRadius: RADIUS.m,
  },
  text: { paddingVertical: SPACE.m },
  beside: { flexBasis: '60%', flexGrow: 1 },
  wide: { width: 420 },
  undo: { textDecorationLine: 'underline' },
});
