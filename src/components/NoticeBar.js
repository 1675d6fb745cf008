import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { useStores, useStoreState } from '../hooks/useStores';
import { useColors } from '../theme/themes';
import { RADIUS, TOUCH_TARGET } from '../theme/tokens';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { TextButton } from './TextButton';

const VISIBLE_MS = 6000;

/** Shows the current notice with its action, such as Undo. */
export function NoticeBar() {
  const { t } = useTranslation();
  const colors = useColors();
  const { notices } = useStores();
  const notice = useStoreState('notices', (state) => state.notice);
  const message = notice && t(notice.messageKey, notice.values);
  useAnnouncement(message);

  useEffect(() => {
    if (!notice) return undefined;
    const timer = setTimeout(notices.dismissNotice, VISIBLE_MS);
    return () => clearTimeout(timer);
  }, [notice, notices]);

  if (!notice) return null;

  function runAction() {
    notices.dismissNotice();
    notice.action.run();
  }

  return (
    <View role="alert" style={[styles.bar, { backgroundColor: colors.inverseBackground }]}>
      <Text variant="caption" color="inverseText" style={styles.message}>
        {message}
      </Text>
      {notice.action ? (
        <TextButton
          label={t(notice.action.labelKey)}
          color="inverseAccent"
          onPress={runAction}
          style={styles.action}
        />
      ) : (
        <IconButton
          icon="close"
          size={20}
          color="inverseText"
          label={t('common.close')}
          onPress={notices.dismissNotice}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_TARGET,
    paddingLeft: 16,
    borderRadius: RADIUS.row,
  },
  message: { flex: 1, paddingVertical: 10 },
  action: { paddingHorizontal: 16, maxWidth: '50%' },
});
