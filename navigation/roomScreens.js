import { PUSHED, TABS } from './screens';

// The account, and what is shared with other people, belong to the real app alone.
const REAL_ONLY = /^(Admin|Practice|Tournament|Strateg|Profile$|Points$|Followers$)/;
const inRoom = ({ name }) => !REAL_ONLY.test(name);

export const ROOM_TABS = TABS.filter(inRoom);
export const ROOM_PUSHED = PUSHED.filter(inRoom);
