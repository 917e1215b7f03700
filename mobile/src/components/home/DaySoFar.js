import { spacing } from '../../constants/theme';
import { formatDuration } from '../../utils/format';
import SiteSplitBar from '../sites/SiteSplitBar';
import { Button, Card, Pill, Row } from '../ui';

const EXTRAS = { travelMin: 'Travel', earlyMin: 'Early', overtimeMin: 'Overtime' };

/** Where the `day`'s minutes went. Draws nothing until there is one. */
export default function DaySoFar({ day, sites, onOpen }) {
  if (day.sites.length === 0) return null;
  const extras = Object.entries(EXTRAS).filter(([key]) => day[key] > 0);
  return (
    <Card title="Today by site" icon="pie-chart">
      <SiteSplitBar minutes={day.sites} sites={sites} />
      {extras.length > 0 && (
        <Row wrap gap={spacing.sm}>
          {extras.map(([key, name]) => (
            <Pill key={key} text={`${name} ${formatDuration(day[key])}`} />
          ))}
        </Row>
      )}
      {onOpen && (
        <Button
          variant="secondary"
          icon="document-text-outline"
          title="Timeline, note and photos"
          onPress={() => onOpen(day.date)}
        />
      )}
    </Card>
  );
}
