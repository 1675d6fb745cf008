import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { useColors } from '../theme/themes';

/** Replaces the whole app. `reason` is "renderError", "storageError" or "newerFormat". */
export function RecoveryScreen({ reason, onRetry }) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <SafeAreaView style={[styles.screen, { backgroundColor: colors.headerBackground }]}>
      <EmptyState
        illustration="error"
        title={t(`recovery.${reason}.title`)}
        message={t(`recovery.${reason}.message`)}
      >
        {reason !== 'newerFormat' && <Button label={t('common.retry')} onPress={onRetry} />}
      </EmptyState>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
