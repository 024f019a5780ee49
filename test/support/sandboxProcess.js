// The sandbox as a forked child, so that benchmarks and crash tests can keep it apart from the API.
import { startSandbox } from '../../sandbox/start.js';

const { PORT, DATA_DIR, SANDBOX_DISPATCH } = process.env;

process.on('disconnect', () => process.exit());

const sandbox = await startSandbox({
  port: Number(PORT ?? 0),
  dataDir: DATA_DIR || null,
  dispatch: SANDBOX_DISPATCH === 'manual' ? 'manual' : 'auto',
});

process.on('message', (message) => sandbox.addApiUrl(message.apiUrl));
process.send({ url: sandbox.url, settings: sandbox.settings });
