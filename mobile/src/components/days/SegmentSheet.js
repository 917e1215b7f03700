import { describeSpan } from '../../words/days';
import { ListRow, Sheet, Text } from '../ui';

/** What can be done to a segment. `groups` is `[{label, rows}]`, each row ListRow's props. */
export default function SegmentSheet({ segment, site, clock, groups, onClose, children }) {
  return (
    <Sheet
      icon={segment.kind === 'travel' ? 'navigate-outline' : 'location-outline'}
      title={site.name}
      detail={describeSpan(segment, clock)}
      onClose={onClose}
    >
      {groups.flatMap(({ label, rows }, group) => [
        <Text key={group} variant="label">
          {label}
        </Text>,
        ...rows.map((row) => <ListRow key={`${group} ${row.icon}`} flat {...row} />),
      ])}
      {children}
    </Sheet>
  );
}
