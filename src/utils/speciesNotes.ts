import { SPECIES, type SpeciesGroup, type SpeciesId } from '@/constants/species';
import type guide from '@/locales/en/guide.json';
import type { GuideTopic } from '@/types/routes';

type Note = keyof typeof guide.notes;

const BUDGIES = ['budgerigar', 'english_budgerigar'] as const;

/** The species and groups that each note is true of, in reading order. */
const NOTES: Record<GuideTopic, Partial<Record<Note, (SpeciesId | SpeciesGroup)[]>>> = {
    weight: {
        narrowRange: ['cockatiel', 'peach_faced_lovebird', 'indian_ringneck', 'eclectus', 'sulphur_crested_cockatoo'],
        heavyBreeds: ['pigeon'],
        fineScale: ['smallParrot', 'green_cheeked_conure', 'finch', 'diamond_dove', 'quail'],
        overnight: ['zebra_finch'],
    },
    body: {
        gainsEasily: [
            ...BUDGIES,
            'cockatiel',
            'quaker',
            'blue_fronted_amazon',
            'yellow_headed_amazon',
            'cockatoo',
            'canary',
        ],
    },
    diet: {
        grainDiet: [...BUDGIES, 'cockatiel', 'peach_faced_lovebird', 'fischers_lovebird', 'pacific_parrotlet'],
        parrotDiet: [
            'lineolated_parakeet',
            'bourkes_parakeet',
            'kakariki',
            'mediumParrot',
            'largeParrot',
            'cockatoo',
            'macaw',
        ],
        lorikeetDiet: ['lorikeet'],
        finchDiet: ['finch'],
        doveDiet: ['dove'],
        quailDiet: ['quail'],
        mynahDiet: ['mynah'],
        lowFat: [...BUDGIES, 'cockatiel', 'galah', 'sulphur_crested_cockatoo'],
        macawFat: ['macaw'],
        calcium: ['african_grey_congo', 'african_grey_timneh'],
        fibre: ['eclectus'],
    },
    vet: {
        eggBinding: [...BUDGIES, 'cockatiel', 'finch'],
        canarySong: ['canary'],
        wetDroppings: ['lorikeet'],
    },
};

export function speciesNotes(speciesId: SpeciesId, topic: GuideTopic): Note[] {
    const { group } = SPECIES[speciesId];
    return Object.entries(NOTES[topic])
        .filter(([, birds]) => birds.includes(speciesId) || birds.includes(group))
        .map(([note]) => note as Note);
}
