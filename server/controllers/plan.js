import { readPlan, requestUpgrade, startTrial } from '../logic/plans.js';

export const PLAN_ROUTES = [
  {
    method: 'get',
    path: '/plan',
    summary: "Read the company's plan and this month's usage",
    access: 'user',
    handle: ({ services, user }) => readPlan(services, user),
  },
  {
    method: 'post',
    path: '/plan/trial',
    summary: "Start the company's one trial",
    access: 'admin',
    handle: ({ services, user }) => startTrial(services, user),
  },
  {
    method: 'post',
    path: '/plan/upgrade-request',
    summary: 'Ask support for the full plan',
    access: 'admin',
    handle: ({ services, user }) => requestUpgrade(services, user),
  },
];
