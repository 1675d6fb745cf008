import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DownloadButton } from '../../components/DownloadButton';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { VerbRow } from '../../components/VerbRow';
import { canRetry, isDownloaded, MAX_ATTEMPTS } from '../../features/downloads/jobRules';
import { useStores, useStoreState } from '../../hooks/useStores';
import { useSummary } from '../../hooks/useSummary';
import { formatMegabytes } from '../../i18n/labels';

function JobDetails({ job }) {
  const { t, i18n } = useTranslation();
  const isConnected = useStoreState('network', (state) => state.isConnected);
  const isWaitingForNetwork = job.state === 'queued' && !isConnected;
  const parts = [
    isWaitingForNetwork ? t('downloads.waitingForNetwork') : t(`downloads.states.${job.state}`),
    job.state === 'done' && formatMegabytes(t, job.byteCount, i18n.language),
    job.lastError && t('downloads.attempts', { number: job.attempts, total: MAX_ATTEMPTS }),
  ];
  return (
    <>
      <Text variant="caption" color={job.state === 'failed' ? 'errorText' : 'textSecondary'}>
        {parts.filter(Boolean).join(' · ')}
      </Text>
      {job.lastError && (
        <Text variant="caption" color="textSecondary">
          {t([`errors.${job.lastError}`, 'errors.unknown'])}
        </Text>
      )}
    </>
  );
}

/** `onOpen` receives the verb's id and `onRemove` its summary. */
export const JobRow = memo(function JobRow({ verbId, onOpen, onRemove }) {
  const { t } = useTranslation();
  const { downloads, notices } = useStores();
  const verb = useSummary(verbId);
  const job = useStoreState('downloads', (state) => state.jobs[verbId]);
  if (!job) return null;

  const isStored = isDownloaded(job);

  const actions = (
    <View style={!canRetry(job) && styles.sideBySide}>
      {canRetry(job) && (
        <IconButton
          icon="refresh"
          label={t('downloads.retryVerb', { verb: verb.infinitive })}
          onPress={() => notices.reportFailure(downloads.enqueue([verbId]))}
        />
      )}
      {!canRetry(job) && job.state !== 'done' && <DownloadButton verb={verb} />}
      <IconButton
        icon={isStored ? 'trash-can-outline' : 'close'}
        color="textSecondary"
        label={t(isStored ? 'downloads.removeVerb' : 'downloads.cancelVerb', {
          verb: verb.infinitive,
        })}
        onPress={() => onRemove(verb)}
      />
    </View>
  );
  return (
    <VerbRow
      verb={verb}
      details={<JobDetails job={job} />}
      actions={actions}
      onPress={() => onOpen(verbId)}
    />
  );
});

const styles = StyleSheet.create({
  // A row with an error is tall, and stacks its buttons to leave room for the reason.
  sideBySide: { flexDirection: 'row' },
});
