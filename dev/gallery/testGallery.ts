// npm run test:gallery [-- NAME…]: the server's tests, or those whose file names contain a NAME.
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { withLocalGallery } from './localSupabase';
import { runNodeAgainst } from './runCommand';

const TESTS = join(__dirname, '..', '..', 'supabase', 'tests');
const names = process.argv.slice(2);
const files = readdirSync(TESTS)
    .filter((file) => file.endsWith('.test.ts') && (names.length === 0 || names.some((name) => file.includes(name))))
    .map((file) => join(TESTS, file));

// One file at a time: some tests lower a limit or break the bucket for a moment.
const args = ['--import', 'tsx', '--test', '--test-concurrency=1', '--test-reporter=spec', ...files];
void withLocalGallery((gallery) => runNodeAgainst(gallery, args));
