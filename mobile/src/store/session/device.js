import { client } from '../../api/client';
import { createDeviceCalls } from '../../api/deviceCalls';
import { reportError, setReportedMember } from '../../platform/crashReports';
import { newId } from '../../platform/ids';
import { loadLanguage } from '../../platform/language';
import { photoFiles } from '../../platform/photoFiles';
import { serverStorage } from '../../platform/serverStorage';
import { createDevice } from '../../account/createDevice';
import { watchDevice } from '../../account/watchDevice';
import { deliverAlerts } from './alertDelivery';

const clock = {
  now: () => Date.now(),
  random: () => Math.random(),
  setTimeout: (work, ms) => setTimeout(work, ms),
  clearTimeout: (timer) => clearTimeout(timer),
};

/** The one device that the screens, the widgets and background work all share. */
export const device = createDevice({
  storage: serverStorage,
  calls: createDeviceCalls(client),
  clock,
  newId,
  photoFiles,
  // Widgets and reminders follow the device with no screen open, and need their words first.
  prepare: loadLanguage,
  onSyncFailure: (error, lane) => reportError(error, `sync/${lane}`),
});

watchDevice(device, (engine) => setReportedMember(engine?.getState().profile.member?.id ?? null));

export async function syncDevice() {
  const engine = await device.openEngine();
  if (!engine) return;
  await engine.sync();
  await deliverAlerts(engine.getState().profile);
}
