import { deserialize } from 'node:v8';
import { previewOf } from '../../../rules/masters/preview.js';

export default ({ packedPast, ...task }) => previewOf({ past: deserialize(packedPast), ...task });
