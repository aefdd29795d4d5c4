// Decides when each app hears that something has changed. It answers with requests, so a crowd is
// told one after another, in one line for the whole process, and a smaller crowd goes first.

import { Heap } from 'heap-js';

// One change is told as several facts, and should cost the app one round of requests. What is not
// urgent waits longer than a tick, so that a copy's order and its fill are told together.
const GATHER_MS = { urgent: 20, usual: 1500 };
// About as fast as their requests can be answered. Those of one turn share reads of the database.
export const TURN = { ms: 15, listeners: 3 };
// More than this many are told only as fast as the process has time to spare for their requests.
const SMALL_CROWD = 50;
const REST_MS = 1;

const idleMs = () => performance.eventLoopUtilization().idle;

/** `send(listener, topics)` tells one. */
export function createChangeTeller(send) {
  const owed = new Map();
  const line = new Heap((a, b) => a.crowd - b.crowd || a.ticket - b.ticket);
  let [pause, tickets, idleBefore] = [null, 0, 0];

  function drop(listener) {
    clearTimeout(owed.get(listener)?.gathering);
    owed.delete(listener);
  }

  /** At once, along with whatever else it is owed. */
  function tellNow(listener, topics = []) {
    send(listener, [...new Set([...(owed.get(listener)?.topics ?? []), ...topics])]);
    drop(listener);
  }

  function firstInLine() {
    while (line.length > 0 && owed.get(line.peek().listener) !== line.peek().word) line.pop();
    return line.peek();
  }

  function takeTurn() {
    const hasRested = idleMs() - idleBefore >= REST_MS;
    const mayGo = (next) => next && (hasRested || next.crowd <= SMALL_CROWD);
    if (hasRested) idleBefore = idleMs();
    for (let told = 0; told < TURN.listeners && mayGo(firstInLine()); told += 1) {
      tellNow(line.pop().listener);
    }
    pause = line.length > 0 ? setTimeout(takeTurn, TURN.ms) : null;
  }

  function joinLine(listener, word) {
    word.dueAt = Infinity;
    if (word.crowd >= word.crowdInLine) return;
    word.crowdInLine = word.crowd;
    line.push({ listener, word, crowd: word.crowd, ticket: (tickets += 1) });
    pause ??= setTimeout(takeTurn, TURN.ms);
  }

  return {
    tellSoon(listeners, topics, urgent) {
      const waitMs = urgent ? GATHER_MS.urgent : GATHER_MS.usual;
      const dueAt = performance.now() + waitMs;
      for (const listener of listeners) {
        const word = owed.get(listener) ?? {
          topics: new Set(),
          ...{ dueAt: Infinity, crowd: Infinity, crowdInLine: Infinity },
        };
        owed.set(listener, word);
        topics.forEach((topic) => word.topics.add(topic));
        word.crowd = Math.min(word.crowd, listeners.length);
        if (dueAt >= word.dueAt) continue;
        clearTimeout(word.gathering);
        Object.assign(word, { dueAt, gathering: setTimeout(joinLine, waitMs, listener, word) });
      }
    },
    tellNow,
    drop,
  };
}
