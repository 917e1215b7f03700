import { t } from '@lingui/core/macro';

import { spacing } from '../../constants/theme';
import { formatDate, formatDuration } from '../../words/format';
import SiteTimeCard from '../sites/SiteTimeCard';
import { Button, Pill, Row } from '../ui';

const EXTRAS = {
  travelMin: (length) => t`Travel ${length}`,
  earlyMin: (length) => t({ message: `Early ${length}`, comment: 'Worked before standard hours' }),
  overtimeMin: (length) => t`Overtime ${length}`,
};

/** Where the `day`'s minutes went. Draws nothing until there is one. */
export default function DaySoFar({ day, today, siteOf, onOpen }) {
  const date = formatDate(day.date);
  const extras = Object.entries(EXTRAS).filter(([key]) => day[key] > 0);
  return (
    <SiteTimeCard
      title={day.date === today ? t`Today by site` : t`${date} by site`}
      minutes={day.sites}
      siteOf={siteOf}
    >
      {extras.length > 0 && (
        <Row wrap gap={spacing.sm}>
          {extras.map(([key, describe]) => (
            <Pill key={key} text={describe(formatDuration(day[key]))} />
          ))}
        </Row>
      )}
      <Button
        variant="secondary"
        icon="document-text-outline"
        title={t`Timeline, note and photos`}
        onPress={() => onOpen(day.date)}
      />
    </SiteTimeCard>
  );
}
