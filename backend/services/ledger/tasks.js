import { setTimeout as sleep } from 'node:timers/promises';
import { newId } from '../../models/ids.js';
import { Task } from '../../models/Task.js';

const LOOK_AFTER_MS = [5, 10, 20, 40, 80, 160, 320, 640];

/** Stores [{ kind, queue, payload }] in a transaction, and wakes their queues when it commits. */
export async function storeTasks(tasks, { tickSeq, session, publish }) {
  if (tasks.length === 0) return;
  const stored = tasks.map((task) => ({ _id: newId(), tickSeq, ...task }));
  await Task.collection.insertMany(stored, { session });
  publish('tasksOwed', { queues: [...new Set(tasks.map((task) => task.queue))] });
}

/** Gives the engine about a second to finish these tasks. A longer one goes on by itself. */
export async function waitBrieflyFor(tasks) {
  const filter = { _id: { $in: tasks.map((task) => task._id) } };
  for (const pause of LOOK_AFTER_MS) {
    await sleep(pause);
    if (!(await Task.exists(filter))) return;
  }
}
