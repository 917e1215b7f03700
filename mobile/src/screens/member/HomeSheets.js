import ForgotClockOutSheet from '../../components/home/ForgotClockOutSheet';
import WorkTypeSheet from '../../components/home/WorkTypeSheet';
import SitePicker from '../../components/sites/SitePicker';
import VehiclePicker from '../../components/sites/VehiclePicker';
import { useSitePicker } from '../../store/offline/useSitePicker';
import { useSession } from '../../store/session/SessionContext';

function sitePickersFor({ segment, day, taps }, { tap, setLabels }) {
  const sitePunch = segment && day.punches.find(({ id }) => id === segment.sitePunchId);
  return {
    site: {
      ...(segment && {
        title: 'Which site was it?',
        detail: 'Only the site changes. No time moves.',
      }),
      // An arrival with no site means its destination.
      allowNone: sitePunch?.type !== 'arrive',
      onPick: (siteId) => setLabels({ siteId }),
    },
    switch: {
      title: 'Where are you now?',
      allowNone: true,
      onPick: (siteId) => siteId !== segment?.siteId && tap('site_switch', { siteId }),
      onTravel: taps.includes('travel_start') && ((siteId) => tap('travel_start', { siteId })),
    },
    arrive: {
      title: 'Where have you arrived?',
      onPick: (siteId) => tap('arrive', { siteId }),
    },
  };
}

/** The picker or form that Home has open, by `name`. A choice closes it and goes to `actions`. */
export default function HomeSheets({ name, shift, actions, shielded, onClose }) {
  const { vehicles, workTypes, calendar } = useSession();
  const sites = useSitePicker();
  const { labels } = shift;
  const closing = (choose) => (choice) => {
    onClose();
    choose(choice);
  };

  if (name === 'forgot') {
    return (
      <ForgotClockOutSheet
        standing={shift.standing}
        now={shift.now}
        calendar={calendar}
        onSave={actions.clockOutAt}
        onClose={onClose}
      />
    );
  }
  if (name === 'vehicle') {
    return (
      <VehiclePicker
        vehicles={vehicles}
        currentId={labels.vehicleId}
        onPick={closing((vehicleId) => actions.setLabels({ vehicleId }))}
        onClose={onClose}
      />
    );
  }
  if (name === 'workType') {
    return (
      <WorkTypeSheet
        current={labels.workType}
        offered={workTypes[labels.siteId] ?? []}
        onPick={closing((workType) => actions.setLabels({ workType }))}
        onSave={actions.saveWorkType}
        onClose={onClose}
      />
    );
  }
  const picker = sitePickersFor(shift, actions)[name];
  if (!picker) return null;
  return (
    <SitePicker
      {...picker}
      sites={sites}
      currentId={labels.siteId}
      shielded={shielded}
      onPick={closing(picker.onPick)}
      onTravel={picker.onTravel && closing(picker.onTravel)}
      onClose={onClose}
    />
  );
}
