import { showToast } from '../../services/toast.js';

export const announceTest = ({ status }) =>
  status === 'connected'
    ? showToast('Test sent')
    : showToast('The test failed', { tone: 'danger' });
