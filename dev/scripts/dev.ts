// npm run dev [-- EXPO FLAGS]
import { SELF_CONTAINED } from './exportApp';
import { run, type Env } from './run';

const env = { ...SELF_CONTAINED, ...(process.env as Env) };
void run(['npx', 'expo', 'start', ...process.argv.slice(2)], { env, live: true }).then(({ ok }) => {
    process.exitCode = ok ? 0 : 1;
});
