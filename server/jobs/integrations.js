import { deliverToProject } from '../logic/integrationDelivery.js';

export const INTEGRATION_JOBS = [
  { name: 'deliver-to-project', concurrency: 4, handle: deliverToProject },
];
