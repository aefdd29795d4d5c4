// The process that spawnFake starts. It ends with its parent.
import { startFake } from './server.js';

process.on('disconnect', () => process.exit());
const { url } = await startFake(JSON.parse(process.argv[2]));
process.send({ url });
