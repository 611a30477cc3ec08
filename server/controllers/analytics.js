import { pipeline } from 'node:stream/promises';
import { analyticsFilterSchema, analyticsQuerySchema } from '@toeboard/core/analytics/filter.js';
import { readAnalytics, readFilterChoices } from '../logic/analytics.js';
import { readDashboard } from '../logic/dashboard.js';
import { exportFindings } from '../logic/findingsExport.js';
import { CSV_TYPE } from '../reports/csv.js';

export const ANALYTICS_ROUTES = [
  {
    method: 'get',
    path: '/analytics',
    summary: 'Scores, deficiencies and a ranking of the completed inspections that pass a filter',
    access: 'user',
    query: analyticsQuerySchema,
    handle: ({ services, user, query }) => readAnalytics(services, user, query),
  },
  {
    method: 'get',
    path: '/analytics/choices',
    summary: 'List the sites, checklists and standards to filter by',
    access: 'user',
    handle: ({ services, user }) => readFilterChoices(services, user),
  },
  {
    method: 'get',
    path: '/analytics/findings.csv',
    summary: 'Download the findings that pass a filter, one row each',
    access: 'user',
    query: analyticsFilterSchema,
    produces: 'text/csv',
    async handle({ services, user, query, res }) {
      const csv = await exportFindings(services, user, query);
      await pipeline(csv, res.attachment('findings.csv').type(CSV_TYPE));
    },
  },
  {
    method: 'get',
    path: '/dashboard',
    summary: "This month's inspections and average score, and the open and overdue actions",
    access: 'admin',
    handle: ({ services, user }) => readDashboard(services, user),
  },
];
