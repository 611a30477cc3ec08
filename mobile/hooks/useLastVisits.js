import { listLastVisits } from '../database/visits.js';
import { useLocalQuery } from './useLocalQuery.js';

/** A query for the last visit to each site that the device knows, newest first. */
export const useLastVisits = () =>
  useLocalQuery({ key: ['lastVisits'], watch: ['inspection', 'checklists'], read: listLastVisits });
