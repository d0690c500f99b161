// npm run dev:gallery [-- EXPO FLAGS]: the app against a local gallery with demo posts.
import { seedDemoPosts } from './demoPosts';
import { startLocalGallery, stopLocalGallery } from './localSupabase';
import { runNodeAgainst } from './runCommand';

async function main(): Promise<void> {
    console.log('Starting a local gallery…');
    const gallery = await startLocalGallery({ host: process.env.GALLERY_HOST });
    try {
        const posts = await seedDemoPosts(gallery);
        console.log(`The gallery is at ${gallery.url}, with ${posts.length} demo posts.`);
        await runNodeAgainst(gallery, ['--import', 'tsx', 'dev/scripts/dev.ts', ...process.argv.slice(2)]);
    } finally {
        await stopLocalGallery(gallery);
    }
}

void main();
