import { spacing } from '../../constants/theme';
import { formatDuration } from '../../words/format';
import { nameOfDay } from '../../words/punches';
import SiteTimeCard from '../sites/SiteTimeCard';
import { Button, Pill, Row } from '../ui';

const EXTRAS = { travelMin: 'Travel', earlyMin: 'Early', overtimeMin: 'Overtime' };

/** Where the `day`'s minutes went. Draws nothing until there is one. */
export default function DaySoFar({ day, today, siteOf, onOpen }) {
  const extras = Object.entries(EXTRAS).filter(([key]) => day[key] > 0);
  return (
    <SiteTimeCard
      title={`${nameOfDay(day.date, today)} by site`}
      minutes={day.sites}
      siteOf={siteOf}
    >
      {extras.length > 0 && (
        <Row wrap gap={spacing.sm}>
          {extras.map(([key, name]) => (
            <Pill key={key} text={`${name} ${formatDuration(day[key])}`} />
          ))}
        </Row>
      )}
      <Button
        variant="secondary"
        icon="document-text-outline"
        title="Timeline, note and photos"
        onPress={() => onOpen(day.date)}
      />
    </SiteTimeCard>
  );
}
