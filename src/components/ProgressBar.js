import { Bar } from 'react-native-progress';

import { useColors } from '../theme/themes';

/** `progress` runs from 0 to 1. `color` names a colour token. */
export function ProgressBar({ progress, label, color = 'primary', style }) {
  const colors = useColors();
  return (
    <Bar
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
      progress={progress}
      animated={false}
      width={null}
      height={8}
      borderWidth={0}
      borderRadius={4}
      color={colors[color]}
      unfilledColor={colors.track}
      style={style}
    />
  );
}
