import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useKeyboardHeight } from '../hooks/useKeyboardHeight';
import { useColors } from '../theme/themes';
import { CONTENT_COLUMN, RADIUS, SCREEN_MARGIN } from '../theme/tokens';
import { HeaderButton } from './IconButton';
import { MiniPlayer } from './MiniPlayer';
import { NoticeBar } from './NoticeBar';
import { useIsSheetOpen } from './Sheet';
import { SubtitleOverlay } from './SubtitleOverlay';
import { Text } from './Text';

const LONG_TITLE_LENGTH = 20;

/** The `contentContainerStyle` of a screen's list. */
export const LIST_CONTENT_STYLE = StyleSheet.create({
  content: { ...CONTENT_COLUMN, padding: SCREEN_MARGIN, flexGrow: 1 },
}).content;

export function BackButton({ icon = 'arrow-left' }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return <HeaderButton icon={icon} label={t('common.back')} onPress={() => navigation.goBack()} />;
}

/** The usual top line of a screen. `leading` replaces the back button. */
export function TitleBar({ title, subtitle, isSpanish, variant = 'title', leading, actions }) {
  return (
    <View style={styles.titleBar}>
      {leading === undefined ? <BackButton /> : leading}
      <View style={[styles.titles, leading === null && styles.titlesAtEdge]}>
        <Text
          role="heading"
          variant={title.length > LONG_TITLE_LENGTH ? 'heading' : variant}
          color="onHeader"
          isSpanish={isSpanish}
          numberOfLines={4}
        >
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="onHeader" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
      </View>
      {actions}
    </View>
  );
}

// Screens below the top of the stack stay mounted, and must not show or time the same notice.
function Overlays() {
  const isSheetOpen = useIsSheetOpen();
  if (!useIsFocused() || isSheetOpen) return null;
  return (
    <View pointerEvents="box-none" style={styles.overlays}>
      <SubtitleOverlay />
      <NoticeBar />
    </View>
  );
}

/**
 * The frame of every screen: safe areas, keyboard, header, footer, notices and the mini player.
 * `isImmersive` continues the header's colour behind the content. `titleBar` replaces the default
 * `TitleBar`, which takes the remaining props.
 */
export function Screen({
  titleBar,
  headerContent,
  footer,
  isImmersive,
  hasMiniPlayer = true,
  children,
  ...titleBarProps
}) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight(insets.bottom);
  const screenStyle = {
    backgroundColor: isImmersive ? colors.headerBackground : colors.background,
    paddingBottom: insets.bottom + keyboardHeight,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  const headerStyle = { backgroundColor: colors.headerBackground, paddingTop: insets.top + 4 };

  return (
    <View style={[styles.screen, screenStyle]}>
      <View style={[styles.header, headerStyle]}>
        <View style={CONTENT_COLUMN}>
          {titleBar ?? <TitleBar {...titleBarProps} />}
          {headerContent && <View style={styles.headerContent}>{headerContent}</View>}
        </View>
      </View>
      <View style={styles.body}>
        {children}
        <Overlays />
      </View>
      {footer && <View style={styles.footer}>{footer}</View>}
      {hasMiniPlayer && keyboardHeight === 0 && <MiniPlayer />}
    </View>
  );
}

/** The scrolling column of a screen that is not a list. */
export function ScreenContent({ children }) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[LIST_CONTENT_STYLE, styles.content]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    paddingBottom: 4,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
  titleBar: { flexDirection: 'row', alignItems: 'center', minHeight: 52, paddingHorizontal: 4 },
  titles: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 8,
    paddingVertical: 6,
  },
  titlesAtEdge: { paddingLeft: 12 },
  headerContent: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 10 },
  body: { flex: 1 },
  content: { gap: 12 },
  overlays: {
    ...CONTENT_COLUMN,
    position: 'absolute',
    bottom: 12,
    paddingHorizontal: SCREEN_MARGIN,
    gap: 8,
  },
  footer: {
    ...CONTENT_COLUMN,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 8,
    paddingBottom: 12,
    gap: 8,
  },
});
