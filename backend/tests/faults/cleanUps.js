/** What to undo, last first. Kept by the caller, so that a start that fails halfway is undone too. */
export function createCleanUps() {
  const steps = [];
  return {
    add: (step) => steps.push(step),
    async run() {
      while (steps.length > 0) await steps.pop()();
    },
  };
}
