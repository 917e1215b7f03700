export { withDatabase } from '../db/withDatabase.js';
