import { z } from 'zod';
import { LESSON_IDS } from '../practice/progress.js';

export const lessonParams = z.object({ id: z.enum(LESSON_IDS) });

export const lessonResultBody = z.object({ passed: z.boolean() });
