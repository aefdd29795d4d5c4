import { eraseHistory } from '../services/lifecycle/deletion.js';

export default {
  name: 'Deleted accounts',
  tasks: { eraseHistory: (_engine, { payload }) => eraseHistory(payload.id) },
};
