// Crashlytics has no web SDK.
export function reportError() {}

export function setReportedMember() {}
