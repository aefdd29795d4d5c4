import { snapshotNavs } from '../services/nav/snapshots.js';

export default { name: 'NAV snapshots', dayEnd: snapshotNavs };
