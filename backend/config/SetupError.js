/** A problem that the operator can put right. Its message says how, and is shown with no stack. */
export class SetupError extends Error {
  name = 'SetupError';
}

const FILE_TROUBLE = {
  ENOSPC: 'The disk is full',
  EDQUOT: 'The disk quota is used up',
  EROFS: 'The disk is read-only',
  EACCES: 'Permission is denied',
  ENOTDIR: 'A file stands where a folder is needed',
  EEXIST: 'A file stands where a folder is needed',
};

/** The top of a command: a SetupError, or trouble with the disk, ends it with one message. */
export async function runOrExplain(run) {
  try {
    await run();
  } catch (error) {
    const trouble = FILE_TROUBLE[error.code];
    if (!trouble && !(error instanceof SetupError)) throw error;
    console.error(trouble ? `${trouble} (${error.message}).` : error.message);
    process.exitCode = 1;
  }
}
