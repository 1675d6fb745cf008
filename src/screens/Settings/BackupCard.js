import { DateTime } from 'luxon';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { exportBackup, pickBackup, restoreBackup } from '../../features/backup/backupActions';
import { useStores } from '../../hooks/useStores';
import { useColors } from '../../theme/themes';
import { RADIUS } from '../../theme/tokens';

function BackupContents({ backup }) {
  const { t, i18n } = useTranslation();
  const colors = useColors();
  const { collections, playlists, groups } = backup.organizerState;
  const date = DateTime.fromMillis(backup.exportedAtMs, { locale: i18n.language }).toLocaleString(
    DateTime.DATE_FULL,
  );
  const counts = {
    verbs: backup.verbIds.length,
    collections: Object.values(collections).filter(({ system }) => !system).length,
    playlists: Object.keys(playlists).length,
    groups: Object.keys(groups).length,
    practiceDays: backup.practice.days.length,
  };
  return (
    <View style={[styles.contents, { backgroundColor: colors.sectionBackground }]}>
      <Text variant="bodyStrong">{t('backup.savedOn', { date })}</Text>
      {Object.entries(counts).map(([name, count]) => (
        <View key={name} accessible testID={`backup-${name}`} style={styles.countRow}>
          <Text>{t(`backup.contents.${name}`)}</Text>
          <Text variant="bodyStrong" style={styles.count}>
            {count}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function BackupCard() {
  const { t } = useTranslation();
  const stores = useStores();
  const [pickedBackup, setPickedBackup] = useState(null);
  const [runningAction, setRunningAction] = useState(null);

  async function runAction(actionName, action) {
    setRunningAction(actionName);
    await stores.notices.reportFailure(action());
    setRunningAction(null);
  }

  async function restorePickedBackup() {
    await restoreBackup(stores, pickedBackup);
    stores.notices.showNotice('backup.restored');
  }

  const renderRow = (actionName, icon, title, action) => (
    <ListRow
      icon={icon}
      title={title}
      disabled={runningAction !== null}
      trailing={runningAction === actionName ? <ActivityIndicator aria-hidden size={20} /> : null}
      onPress={() => runAction(actionName, action)}
    />
  );

  return (
    <Card title={t('backup.title')}>
      <Text variant="caption" color="textSecondary">
        {t('backup.hint')}
      </Text>
      {renderRow('export', 'export-variant', t('backup.export'), () => exportBackup(stores))}
      {renderRow('restore', 'backup-restore', t('backup.restore'), () =>
        pickBackup(stores).then(setPickedBackup),
      )}
      {pickedBackup && (
        <ConfirmSheet
          title={t('backup.confirmTitle')}
          message={t('backup.confirmMessage')}
          confirmLabel={t('backup.confirm')}
          onConfirm={() => runAction('restore', restorePickedBackup)}
          onClose={() => setPickedBackup(null)}
        >
          <BackupContents backup={pickedBackup} />
        </ConfirmSheet>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  contents: { borderRadius: RADIUS.row, padding: 12, gap: 6 },
  countRow: { flexDirection: 'row', justifyContent: 'space-between', gap: 12 },
  count: { flexShrink: 0 },
});
