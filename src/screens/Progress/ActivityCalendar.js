import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { listMonthWeeks, parseDate } from '../../features/practice/localDates';
import { useColors } from '../../theme/themes';
import { RADIUS } from '../../theme/tokens';

// Seven columns leave no room for more on a narrow phone.
const MAX_FONT_SCALE = 1.3;

function formatDate(date, language, format) {
  return parseDate(date).toLocaleString(format, { locale: language });
}

function Day({ date, record, isToday }) {
  const { t, i18n } = useTranslation();
  const colors = useColors();
  const name = formatDate(date, i18n.language, { day: 'numeric', month: 'long' });
  const dayColors = {
    backgroundColor: record ? colors.primary : 'transparent',
    borderColor: isToday ? colors.accent : 'transparent',
  };
  return (
    <View
      accessible
      role="img"
      aria-label={
        record
          ? t('progress.activeDay', { date: name, count: record.answerCount })
          : t('progress.inactiveDay', { date: name })
      }
      style={[styles.cell, styles.day, dayColors]}
    >
      <Text
        variant={record ? 'captionStrong' : 'caption'}
        color={record ? 'onPrimary' : 'textSecondary'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {parseDate(date).day}
      </Text>
    </View>
  );
}

/** A month of `days`, the day records by date. It pages back to the first active month. */
export function ActivityCalendar({ days, today }) {
  const { t, i18n } = useTranslation();
  const [monthOffset, setMonthOffset] = useState(0);
  const firstDate = parseDate(today).startOf('month').plus({ months: monthOffset }).toISODate();
  const weeks = listMonthWeeks(firstDate);
  // The second week of a month is always complete.
  const weekdayDates = weeks[1];

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text role="heading" variant="heading" style={styles.month}>
          {formatDate(firstDate, i18n.language, { month: 'long', year: 'numeric' })}
        </Text>
        <IconButton
          icon="chevron-left"
          label={t('progress.previousMonth')}
          disabled={![...days.keys()].some((date) => date < firstDate)}
          onPress={() => setMonthOffset(monthOffset - 1)}
        />
        <IconButton
          icon="chevron-right"
          label={t('progress.nextMonth')}
          disabled={monthOffset === 0}
          onPress={() => setMonthOffset(monthOffset + 1)}
        />
      </View>
      <View aria-hidden style={styles.week}>
        {weekdayDates.map((date) => (
          <View key={date} style={styles.cell}>
            <Text variant="label" color="textSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {formatDate(date, i18n.language, { weekday: 'narrow' })}
            </Text>
          </View>
        ))}
      </View>
      {weeks.map((dates, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {dates.map((date, dayIndex) =>
            date ? (
              <Day key={date} date={date} record={days.get(date)} isToday={date === today} />
            ) : (
              <View key={dayIndex} style={styles.cell} />
            ),
          )}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 4, gap: 4 },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -12 },
  month: { flex: 1 },
  week: { flexDirection: 'row', gap: 4 },
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: 'transparent',
  },
  day: { minHeight: 36, borderRadius: RADIUS.chip },
});
