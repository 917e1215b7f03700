// A closed tab runs nothing; the outbox goes when the app is next opened.
export async function runInBackground() {}
