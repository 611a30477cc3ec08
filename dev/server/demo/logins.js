export const DEMO_PASSWORD = 'toeboard-demo';

export const DEMO_ADMIN = { label: 'Admin', name: 'Sample Admin', email: 'admin@example.com' };
export const DEMO_INSPECTOR = {
  label: 'Inspector',
  name: 'Sample Inspector',
  email: 'inspector@example.com',
};
export const DEMO_FREE_ADMIN = {
  label: 'Free plan',
  name: 'Sample Owner',
  email: 'free@example.com',
};

export const DEMO_LOGINS = [DEMO_ADMIN, DEMO_INSPECTOR, DEMO_FREE_ADMIN];
