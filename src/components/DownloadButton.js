import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useStore } from 'zustand';

import { useStores, useStoreState } from '../hooks/useStores';
import { useColors } from '../theme/themes';
import { TOUCH_TARGET } from '../theme/tokens';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

const RING = { cx: 12, cy: 12, r: 10 };
const RING_LENGTH = 2 * Math.PI * RING.r;

function DownloadProgress({ verbId }) {
  const colors = useColors();
  const { downloads } = useStores();
  const fraction = useStore(downloads.progress, (fractions) => fractions[verbId] ?? 0);
  return (
    <Svg width={24} height={24} fill="none" strokeWidth={4}>
      <Circle {...RING} stroke={colors.outline} />
      <Circle
        {...RING}
        stroke={colors.primary}
        strokeDasharray={[fraction * RING_LENGTH, RING_LENGTH]}
        transform="rotate(-90 12 12)"
      />
    </Svg>
  );
}

/** Shows the download state of a verb, and starts or retries the download. */
export function DownloadButton({ verb, color = 'text' }) {
  const { t } = useTranslation();
  const { downloads, notices } = useStores();
  const jobState = useStoreState('downloads', (state) => state.jobs[verb.id]?.state);

  if (!jobState || jobState === 'failed') {
    return (
      <IconButton
        icon={jobState ? 'alert-circle-outline' : 'tray-arrow-down'}
        color={jobState ? 'errorText' : color}
        size={26}
        label={t(jobState ? 'downloads.retryVerb' : 'downloads.downloadVerb', {
          verb: verb.infinitive,
        })}
        onPress={() => notices.reportFailure(downloads.enqueue([verb.id]))}
      />
    );
  }
  const label = `${verb.infinitive}: ${t(`downloads.states.${jobState}`)}`;
  return (
    <View accessible role="img" aria-label={label} style={styles.status}>
      {jobState === 'queued' && <Icon name="clock-outline" size={26} color="textSecondary" />}
      {jobState === 'downloading' && <DownloadProgress verbId={verb.id} />}
      {jobState === 'done' && <Icon name="check-circle" size={26} color="successText" />}
    </View>
  );
}

const styles = StyleSheet.create({
  status: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
