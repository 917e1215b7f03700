import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../constants/theme';
import { formatDates } from '../../words/format';
import { Button, Row, Stepper, Text, useRoom } from '../ui';
import { CellFace, cellWords } from './DayCell';
import PeriodRows, { fitsSideBySide } from './PeriodRows';
import WeekRows from './WeekRows';

const PEOPLE_AT_A_TIME = 25;
// Seven cells need all of a small phone's width.
const PHONE_MARGIN = 11;

/** The `weeks` in pages: each as many as fit side by side in a `width`, or with none, one. */
function pagesOf(weeks, width) {
  const pages = [];
  for (const week of weeks) {
    const last = pages.at(-1);
    if (last && width && fitsSideBySide([...last, week], width)) last.push(week);
    else pages.push([week]);
  }
  return pages;
}

const datesOf = (weeks) => ({ from: weeks[0].from, to: weeks.at(-1).to });

/** `rows` (see `timesheetRows`) over `weeks`. A wide screen gives its `width`, for a line a person. */
export default function Timesheet({ rows, weeks, width, nameOf, onOpenDay }) {
  const { gutter } = useRoom();
  const [shownCount, setShownCount] = useState(PEOPLE_AT_A_TIME);
  const pages = pagesOf(weeks, width);
  const hasHours = (page) => rows.some((row) => row.totalsIn(datesOf(page)).workedMin > 0);
  const [step, setStep] = useState(() => Math.max(0, pages.findIndex(hasHours)));
  const place = Math.min(step, pages.length - 1);
  const [number, total] = [place + 1, pages.length];
  const hiddenCount = rows.length - shownCount;
  const shared = { rows: rows.slice(0, shownCount), nameOf, onOpenDay };

  return (
    <View
      role="group"
      aria-label={t`Timesheet`}
      style={[styles.sheet, !width && { marginHorizontal: PHONE_MARGIN - gutter }]}
    >
      {pages.length > 1 && (
        <View style={styles.padded}>
          <Stepper
            unit={width ? 'weeks' : 'week'}
            eyebrow={!width && t`Week ${number} of ${total}`}
            title={formatDates(datesOf(pages[place]))}
            onPrevious={place > 0 ? () => setStep(place - 1) : undefined}
            onNext={place < pages.length - 1 ? () => setStep(place + 1) : undefined}
          />
        </View>
      )}
      {width ? (
        <PeriodRows {...shared} weeks={pages[place]} width={width} />
      ) : (
        <WeekRows {...shared} week={weeks[place]} isOnlyWeek={weeks.length === 1} />
      )}
      <View style={[styles.padded, styles.foot]}>
        {hiddenCount > 0 && (
          <Button
            variant="secondary"
            title={t`Show more (${hiddenCount})`}
            onPress={() => setShownCount(shownCount + PEOPLE_AT_A_TIME)}
          />
        )}
        <Row wrap gap={spacing.md}>
          {Object.entries(cellWords()).map(([kind, title]) => (
            <Row key={kind} gap={spacing.xs}>
              <CellFace kind={kind} style={styles.sample} />
              <Text variant="detail">{title}</Text>
            </Row>
          ))}
        </Row>
        <Text variant="detail">{t`A day is unknown if that phone has not been in touch since. Hours that arrive later go into the next run.`}</Text>
        {Boolean(width) && (
          <Text variant="detail">{t`The figure under a total is its overtime.`}</Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: {
    overflow: 'hidden',
    backgroundColor: colors.card,
    borderRadius: radii.row,
    borderWidth: 1,
    borderColor: colors.border,
  },
  padded: { padding: spacing.md },
  foot: { gap: spacing.sm, borderTopWidth: 1, borderColor: colors.border },
  sample: { width: 24, height: 24 },
});
