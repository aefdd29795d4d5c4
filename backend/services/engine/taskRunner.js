import { Task } from '../../models/Task.js';
import { SET_ASIDE } from './failures.js';

/**
 * Works off stored tasks: each queue in order, and all queues in parallel. A queue whose handler
 * throws or answers 'wait' is held at that task until `resume` is called, after the next tick.
 */
export function createTaskRunner(handle) {
  const running = new Map();
  const held = new Map();
  let resumes = 0;
  let stopped = false;

  async function workOff(queue, run) {
    while (!stopped) {
      run.wokenAgain = false;
      const task = await Task.collection.findOne(
        { queue, setAside: { $ne: true } },
        { sort: { tickSeq: 1, _id: 1 } },
      );
      if (!task) return;
      const resumesBefore = resumes;
      const outcome = await handle(task);
      if (outcome === SET_ASIDE) {
        await Task.collection.updateOne({ _id: task._id }, { $set: { setAside: true } });
      } else if (outcome !== 'wait') {
        await Task.collection.deleteOne({ _id: task._id });
      } else if (resumes === resumesBefore) {
        held.set(queue, null);
        return;
      }
    }
  }

  function wake(queue) {
    if (stopped || held.has(queue)) return;
    if (running.has(queue)) {
      running.get(queue).wokenAgain = true;
      return;
    }
    const run = {};
    running.set(queue, run);
    run.done = workOff(queue, run)
      .catch((error) => held.set(queue, error))
      .then(() => {
        running.delete(queue);
        if (run.wokenAgain) wake(queue);
      });
  }

  const matching = (map, prefix) =>
    [...map].filter(([queue]) => queue.startsWith(prefix)).map(([, value]) => value);

  async function quiet(prefix) {
    for (let runs; (runs = matching(running, prefix)).length > 0;) {
      await Promise.all(runs.map((run) => run.done));
    }
  }

  /** Gives held queues, or those whose name begins with `prefix`, another try. */
  function resume(prefix = '') {
    if (!prefix) resumes += 1;
    for (const queue of [...held.keys()].filter((name) => name.startsWith(prefix))) {
      held.delete(queue);
      wake(queue);
    }
  }

  return {
    wake,
    resume,
    isIdle: (prefix) => [running, held].every((map) => matching(map, prefix).length === 0),

    /** Finds every stored task, and gives those that were set aside another try. */
    async wakeAll() {
      const queues = await Task.collection.distinct('queue');
      await Task.collection.updateMany({ queue: { $in: queues } }, { $unset: { setAside: '' } });
      queues.forEach(wake);
    },

    /** Waits until the queues that begin with `prefix` can go no further. Throws if one failed. */
    async drain(prefix = '') {
      await quiet(prefix);
      const failure = matching(held, prefix).find(Boolean);
      if (failure) throw failure;
    },

    stop() {
      stopped = true;
      return quiet('');
    },
  };
}
