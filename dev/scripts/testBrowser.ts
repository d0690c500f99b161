// npm run test:browser [-- PLAYWRIGHT ARGUMENTS] [--no-build] [--gallery]
import { run } from './run';
import { withSite } from './site';

const given = process.argv.slice(2);
const args = given.filter((arg) => !['--no-build', '--gallery'].includes(arg));
const gallery = !args.length || given.some((arg) => /gallery/i.test(arg));

void withSite({ gallery, build: !given.includes('--no-build') }, async ({ env }) => {
    const { ok } = await run(['npx', 'playwright', 'test', ...args], { env, live: true });
    process.exitCode = ok ? 0 : 1;
});
