/** What `GET /about` answers, so that the app can tell one of our servers from any other address. */
export const PRODUCT = 'team-attendance';
