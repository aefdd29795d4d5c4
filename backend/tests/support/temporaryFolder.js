import { mkdtempSync, rmSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';

export const temporaryFolder = () => mkdtempSync(path.join(os.tmpdir(), 'tamtrade-'));

export const removeFolder = (folder) => rmSync(folder, { recursive: true, force: true });
