import {
  changePasswordSchema,
  companySchema,
  profileSchema,
} from '@toeboard/core/accounts/schemas.js';
import { brandingSchema } from '@toeboard/core/reports/branding.js';
import { changeProfile, readAccount } from '../logic/accounts.js';
import { changeBranding, changeCompany } from '../logic/companies.js';
import { changePassword } from '../logic/signIn.js';
import { someOf } from './params.js';

export const ACCOUNT_ROUTES = [
  {
    method: 'get',
    path: '/account',
    summary: 'Read the user, their company, its groups and people, and the support contacts',
    access: 'user',
    handle: ({ services, user }) => readAccount(services, user),
  },
  {
    method: 'patch',
    path: '/account',
    summary: 'Change your name',
    access: 'user',
    body: profileSchema,
    handle: ({ services, user, body }) => changeProfile(services, user, body),
  },
  {
    method: 'post',
    path: '/account/password',
    summary: 'Change your password, and sign out every other device',
    access: 'user',
    body: changePasswordSchema,
    handle: ({ services, user, body }) => changePassword(services, user, body),
  },
  {
    method: 'patch',
    path: '/company',
    summary: "Change the company's name or time zone",
    access: 'admin',
    body: someOf(companySchema),
    handle: ({ services, user, body }) => changeCompany(services, user, body),
  },
  {
    method: 'put',
    path: '/company/branding',
    summary: "Set the logo and the cover letter of the company's reports",
    access: 'admin',
    body: brandingSchema,
    handle: ({ services, user, body }) => changeBranding(services, user, body),
  },
];
