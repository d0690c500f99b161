// npm run dev [-- EXPO FLAGS]
import { getDevServerEnv } from './devServerEnv';
import { run, type Env } from './run';

const env = { ...getDevServerEnv(process.stdout.isTTY), ...(process.env as Env) };
void run(['npx', 'expo', 'start', ...process.argv.slice(2)], { env, live: true }).then(({ ok }) => {
    process.exitCode = ok ? 0 : 1;
});
