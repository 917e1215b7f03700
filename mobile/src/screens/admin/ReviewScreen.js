import FlagPills from '../../components/days/FlagPills';
import DateTile from '../../components/history/DateTile';
import { EmptyState, Heading, ListRow, ListScreen } from '../../components/ui';
import { useReview } from '../../store/online/useBoard';
import { formatCount, formatDate } from '../../words/format';

export default function ReviewScreen({ navigation }) {
  const query = useReview();
  const { days, count } = query.data ?? {};
  const cutShort = count > days?.length ? ` The newest ${days.length} are listed.` : '';

  const renderDay = ({ memberId, displayName, date, flags }) => (
    <ListRow
      leading={<DateTile date={date} />}
      title={displayName}
      detail={formatDate(date, 'ddd, MMM D, YYYY')}
      onPress={() => navigation.navigate('Day', { memberId, date })}
    >
      <FlagPills flags={flags} />
    </ListRow>
  );

  return (
    <ListScreen
      query={query}
      header={
        count > 0 && (
          <Heading
            title={formatCount(count, 'day')}
            detail={`Open a day to fix or accept it.${cutShort}`}
          />
        )
      }
      items={days}
      keyOf={({ memberId, date }) => `${memberId} ${date}`}
      renderItem={renderDay}
      empty={
        <EmptyState
          icon="checkmark-done"
          tone="green"
          title="Nothing to review"
          text="Days with a rejected punch, a missing clock-out or a doubtful time show up here."
        />
      }
    />
  );
}
