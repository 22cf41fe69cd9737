import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useI18n } from '@/i18n/use-i18n';
import { Button, IconButton } from './button';
import { Column, Row } from './layout';
import { Scroll } from './screen';
import { Text } from './text';
import { RADIUS, READABLE_WIDTH, SPACE, useColours } from './theme';

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A dialog at the bottom of the screen, within reach of the thumb. It is open while it is rendered. */
export function Sheet({ title, onClose, children }: Props) {
  const { t } = useI18n();
  const colours = useColours();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { backgroundColor: colours.scrim, paddingTop: top + SPACE.xl }]}
      >
        <View
          aria-hidden
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <View style={[styles.sheet, { backgroundColor: colours.paper, paddingBottom: bottom }]}>
          <Row style={styles.header}>
            <Column grow>
              <Text role="heading" size="lead" maxScale={1.5} serif strong>
                {title}
              </Text>
            </Column>
            <IconButton icon="X" label={t('close')} onPress={onClose} />
          </Row>
          <Scroll gap="m">{children}</Scroll>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

export function ConfirmSheet({
  action,
  onConfirm,
  children,
  ...sheet
}: Props & { action: string; onConfirm: () => void }) {
  const { t } = useI18n();
  function confirm() {
    sheet.onClose();
    onConfirm();
  }
  return (
    <Sheet {...sheet}>
      {children}
      <Row wrap>
        <Button grow label={t('cancel')} onPress={sheet.onClose} />
        <Button grow kind="filled" label={action} onPress={confirm} />
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'flex-end', alignItems: 'center' },
  sheet: {
    width: '100%',
    maxWidth: READABLE_WIDTH,
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.l,
    borderTopRightRadius: RADIUS.l,
  },
  header: { padding: SPACE.s, paddingLeft: SPACE.l, paddingBottom: 0 },
});
