import { flagKindOf } from '@team-attendance/rules';

import { formatCount, formatDate, formatTime } from '../../words/format';
import { PUNCH_WORDS, REJECTION_WORDS } from '../../words/punches';
import { Card, ListRow, Text } from '../ui';

const DAYS_SHOWN = 3;

function sentencesOf({ date, causes, punches }, calendar) {
  const sentences = causes.map(({ flag, punchId }) => {
    if (flag !== 'rejected_punch') return flagKindOf(flag).detail;
    const { type, deviceTime, rejectReason } = punches.find(({ id }) => id === punchId);
    const time = formatTime(deviceTime, calendar, date);
    return `${PUNCH_WORDS[type]} at ${time}. ${REJECTION_WORDS[rejectReason]}`;
  });
  return [...new Set(sentences)];
}

/** The rejections and flags of the member's recent `days`, in plain words. */
export default function FlaggedDays({ days, calendar, onOpen }) {
  if (days.length === 0) return null;
  const hidden = days.length - DAYS_SHOWN;
  return (
    <Card title="Worth a look" detail="Your admin sees these too, and can put them right.">
      {days.slice(0, DAYS_SHOWN).map((day) => {
        const isRejected = day.causes.some(({ flag }) => flag === 'rejected_punch');
        return (
          <ListRow
            key={day.date}
            flat
            icon={isRejected ? 'close-circle' : 'flag'}
            tone={isRejected ? 'red' : 'amber'}
            title={formatDate(day.date)}
            onPress={onOpen && (() => onOpen(day.date))}
          >
            {sentencesOf(day, calendar).map((sentence) => (
              <Text key={sentence} variant="detail">
                {sentence}
              </Text>
            ))}
          </ListRow>
        );
      })}
      {hidden > 0 && (
        <Text variant="detail">{`${formatCount(hidden, 'more day')} in History`}</Text>
      )}
    </Card>
  );
}
