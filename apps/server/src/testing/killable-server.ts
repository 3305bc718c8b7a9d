// The server in a process of its own, so that a test can kill it in the middle of a call.
import { startServer } from '../server';

const options = JSON.parse(process.argv[2]);
const { url } = await startServer({ ...options, masterKey: Buffer.from(options.masterKey.data) });
process.on('disconnect', () => process.exit());
process.send!(url);
