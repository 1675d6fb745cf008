import { createContext, useContext, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useKeyboardHeight } from '../hooks/useKeyboardHeight';
import { useColors } from '../theme/themes';
import { MAX_CONTENT_WIDTH, RADIUS, SCREEN_MARGIN } from '../theme/tokens';
import { IconButton } from './IconButton';
import { NoticeBar } from './NoticeBar';
import { Text } from './Text';

const OpenSheetCountContext = createContext(0);
const SetOpenSheetCountContext = createContext(null);

export function useIsSheetOpen() {
  return useContext(OpenSheetCountContext) > 0;
}

/** Wraps the screens, and hides them from screen readers while a sheet covers them. */
export function SheetHost({ children }) {
  const [openCount, setOpenCount] = useState(0);
  return (
    <SetOpenSheetCountContext value={setOpenCount}>
      <OpenSheetCountContext value={openCount}>
        {/* Without `collapsable`, each change of aria-hidden would re-parent every native screen. */}
        <View
          collapsable={false}
          aria-hidden={openCount > 0}
          inert={openCount > 0}
          style={styles.host}
        >
          {children}
        </View>
      </OpenSheetCountContext>
    </SetOpenSheetCountContext>
  );
}

/**
 * The app's one kind of dialog, open while it is mounted. It stays above the keyboard, and
 * Android's back button closes it. Its children render outside the navigator, so they cannot use
 * navigation hooks.
 */
export function Sheet({ title, onClose, footer, children }) {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight(insets.bottom);
  const setOpenCount = useContext(SetOpenSheetCountContext);

  useEffect(() => {
    setOpenCount((count) => count + 1);
    return () => setOpenCount((count) => count - 1);
  }, [setOpenCount]);

  // Paper applies `maxWidth` to an inner layer on iOS, so the width is computed.
  const width = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH);
  const paddingBottom = insets.bottom + keyboardHeight + SCREEN_MARGIN;
  return (
    <Portal>
      <Modal
        visible
        onDismiss={onClose}
        overlayAccessibilityLabel={t('common.close')}
        style={styles.wrapper}
        contentContainerStyle={[
          styles.sheet,
          { backgroundColor: colors.surface, width, paddingBottom },
        ]}
      >
        <View role="dialog" aria-label={title} style={styles.dialog}>
          <View style={styles.header}>
            <Text role="heading" variant="heading" style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </View>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          <View style={styles.footer}>
            <NoticeBar />
            {footer}
          </View>
        </View>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  host: { flex: 1 },
  wrapper: { justifyContent: 'flex-end', marginBottom: 0, paddingTop: 24 },
  sheet: {
    alignSelf: 'center',
    flexShrink: 1,
    maxHeight: '100%',
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  dialog: { flexShrink: 1 },
  header: { flexDirection: 'row', alignItems: 'center', padding: 8, paddingLeft: SCREEN_MARGIN },
  title: { flex: 1 },
  content: { paddingHorizontal: SCREEN_MARGIN, gap: 8 },
  footer: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 12, gap: 8 },
});
