import { eraseHistory } from '../services/lifecycle/deletion.js';

export default {
  name: 'Deleted accounts',
  tasks: { eraseHistory: (_ctx, { payload }) => eraseHistory(payload.id) },
};
