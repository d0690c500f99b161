import type { SpeciesId } from '@/constants/species';
import type { GalleryPost } from '@/types/gallery';
import type { LocalGallery } from './localSupabase';
import { birdJpeg, type Plumage } from './pictures';
import { seedLikes } from './seed';
import { newIdentity, postPhoto } from './visitors';

const DEMO_BIRDS: [birdName: string, speciesId: SpeciesId | null, plumage: Plumage, likes: number][] = [
    ['Biscuit', 'zebra_finch', 'brown', 7],
    ['Rio', null, 'red', 1280],
    ['Mango', 'sun_conure', 'orange', 46],
    ['ピーちゃん', 'budgerigar', 'blue', 213],
    ['Peaches', 'peach_faced_lovebird', 'peach', 0],
    ['Sol', 'canary', 'yellow', 18],
    ['Pepper', 'cockatiel', 'grey', 92],
    ['Basil', 'budgerigar', 'green', 4],
];

/** Eight posts that have been through the real models, with likes. Newest first. */
export async function seedDemoPosts(gallery: LocalGallery): Promise<GalleryPost[]> {
    const keeper = await newIdentity(gallery);
    for (const [index, [birdName, speciesId, plumage, likes]] of DEMO_BIRDS.entries()) {
        const jpeg = await birdJpeg(plumage, index % 3 === 0 ? 'left' : 'right');
        const { postId } = await postPhoto(keeper, jpeg, { birdName, speciesId });
        await seedLikes(gallery, postId, likes);
    }
    return (await keeper.call('gallery/my-uploads', {})).posts;
}
