/** A problem that the operator can put right. Its message says how, and is shown with no stack. */
export class SetupError extends Error {
  name = 'SetupError';
}

/** The top of a command: a SetupError ends it with that one message. */
export async function runOrExplain(run) {
  try {
    await run();
  } catch (error) {
    if (!(error instanceof SetupError)) throw error;
    console.error(error.message);
    process.exitCode = 1;
  }
}
