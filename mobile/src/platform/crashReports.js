import Constants from 'expo-constants';
import { Platform } from 'react-native';

// A build with no Firebase file has no native Firebase either, and its package throws on import.
const isSetUp = Constants.expoConfig.extra.firebase?.[Platform.OS];
const firebase = isSetUp ? require('@react-native-firebase/crashlytics') : null;
const crashlytics = firebase?.getCrashlytics();

const isCodeWord = (value) => /^\w{1,40}$/.test(value ?? '');

/** A message or a property can quote a note, a token or a position, so only the kind and frames go. */
function withoutContent(error, place) {
  const kind = [error?.name, error?.code, error?.status].filter(isCodeWord).join(' ');
  const report = new Error(`${place}: ${kind}`);
  const frames = String(error?.stack)
    .replace(error?.message, '')
    .split('\n')
    .filter((line) => /^\s+at /.test(line));
  if (frames.length > 0) report.stack = [`Error: ${report.message}`, ...frames].join('\n');
  return report;
}

/** `place` names the work that failed, and groups the reports. They wait on the phone while offline. */
export function reportError(error, place) {
  firebase?.recordError(crashlytics, withoutContent(error, place), place);
}

let reportedMemberId;

/** Null when nobody is signed in. */
export function setReportedMember(memberId) {
  if (memberId === reportedMemberId) return;
  reportedMemberId = memberId;
  firebase?.setUserId(crashlytics, memberId ?? '');
}
