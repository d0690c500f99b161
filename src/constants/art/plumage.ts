import type { SpeciesId } from '@/constants/species';

import type { BEAKS, BODY_MARKINGS, BUILDS, CRESTS, TAILS, WING_MARKINGS } from './birdParts';
import type { Paint } from './paints';

export interface Plumage {
    disc: Paint;
    body: [build: keyof typeof BUILDS, paint: Paint, wing: Paint];
    tail: [keyof typeof TAILS, Paint];
    beak: [shape: keyof typeof BEAKS, upper: Paint, lower?: Paint];
    crest?: [keyof typeof CRESTS, Paint];
    cere?: Paint;
    eyeRing?: Paint;
    marks: Partial<Record<keyof typeof BODY_MARKINGS | keyof typeof WING_MARKINGS, Paint>>;
}

export const UNKNOWN_PLUMAGE: Plumage = {
    disc: 'paleYellow',
    body: ['round', 'sky', 'blue'],
    tail: ['perky', 'blue'],
    beak: ['cone', 'amber'],
    marks: { front: 'white', cheek: 'pink' },
};

/** Each species in the colours that keepers know best: the cock, where the sexes differ. */
// prettier-ignore
export const PLUMAGE: Record<SpeciesId, Plumage> = {
    budgerigar: {
        disc: 'paleBlue', body: ['slim', 'green', 'yellow'], tail: ['long', 'azure'],
        beak: ['small', 'amber'], cere: 'blue',
        marks: { hood: 'yellow', napeBars: 'ink', cheekFlash: 'violet', throatSpots: 'ink', wingBars: 'ink' },
    },
    english_budgerigar: {
        disc: 'paleYellow', body: ['stocky', 'sky', 'white'], tail: ['long', 'blue'],
        beak: ['small', 'amber'], cere: 'blue',
        marks: { hood: 'white', napeBars: 'ink', cheekFlash: 'violet', throatSpots: 'ink', wingBars: 'ink' },
    },
    cockatiel: {
        disc: 'paleBlue', body: ['slim', 'grey', 'slate'], tail: ['long', 'slate'],
        beak: ['small', 'silver'], crest: ['wisp', 'yellow'],
        marks: { hood: 'yellow', cheek: 'orange', wingTip: 'white' },
    },
    peach_faced_lovebird: {
        disc: 'paleYellow', body: ['stocky', 'green', 'forest'], tail: ['short', 'azure'],
        beak: ['small', 'horn'],
        marks: { mask: 'peach', forehead: 'red' },
    },
    fischers_lovebird: {
        disc: 'paleBlue', body: ['stocky', 'green', 'forest'], tail: ['short', 'blue'],
        beak: ['small', 'red'], eyeRing: 'white',
        marks: { bib: 'yellow', hood: 'amber', face: 'orange' },
    },
    pacific_parrotlet: {
        disc: 'palePink', body: ['stocky', 'lime', 'green'], tail: ['short', 'green'],
        beak: ['small', 'horn'],
        marks: { eyeStripe: 'sky', wingTip: 'blue' },
    },
    lineolated_parakeet: {
        disc: 'paleYellow', body: ['stocky', 'green', 'green'], tail: ['short', 'forest'],
        beak: ['small', 'horn'],
        marks: { front: 'lime', napeBars: 'ink', wingBars: 'ink' },
    },
    bourkes_parakeet: {
        disc: 'paleBlue', body: ['slim', 'fawn', 'brown'], tail: ['long', 'brown'],
        beak: ['small', 'grey'], eyeRing: 'white',
        marks: { front: 'rose', vent: 'sky', forehead: 'sky', wingTip: 'blue' },
    },
    kakariki: {
        disc: 'paleYellow', body: ['slim', 'green', 'forest'], tail: ['long', 'forest'],
        beak: ['small', 'silver'],
        marks: { front: 'lime', forehead: 'red', eyeStripe: 'red', wingTip: 'blue' },
    },
    indian_ringneck: {
        disc: 'paleViolet', body: ['slim', 'lime', 'green'], tail: ['long', 'teal'],
        beak: ['hooked', 'red', 'black'], eyeRing: 'cream',
        marks: { ring: 'ink', collar: 'rose' },
    },
    alexandrine: {
        disc: 'paleYellow', body: ['slim', 'green', 'forest'], tail: ['long', 'teal'],
        beak: ['huge', 'red'], eyeRing: 'cream',
        marks: { ring: 'ink', collar: 'rose', shoulder: 'maroon' },
    },
    quaker: {
        disc: 'palePink', body: ['slim', 'green', 'green'], tail: ['long', 'forest'],
        beak: ['hooked', 'peach'],
        marks: { front: 'silver', belly: 'lime', face: 'silver', breastBars: 'grey', wingTip: 'blue' },
    },
    green_cheeked_conure: {
        disc: 'paleYellow', body: ['slim', 'green', 'forest'], tail: ['long', 'maroon'],
        beak: ['hooked', 'slate'], eyeRing: 'white',
        marks: { front: 'silver', belly: 'maroon', cap: 'slate', breastBars: 'grey', wingTip: 'azure' },
    },
    sun_conure: {
        disc: 'paleBlue', body: ['slim', 'yellow', 'yellow'], tail: ['long', 'forest'],
        beak: ['hooked', 'black'], eyeRing: 'white',
        marks: { belly: 'orange', face: 'orange', wingBand: 'green', wingTip: 'blue' },
    },
    caique: {
        disc: 'paleViolet', body: ['stocky', 'white', 'green'], tail: ['short', 'forest'],
        beak: ['hooked', 'slate'], eyeRing: 'orange',
        marks: { vent: 'orange', hood: 'amber', cap: 'black' },
    },
    senegal: {
        disc: 'paleBlue', body: ['stocky', 'green', 'forest'], tail: ['short', 'forest'],
        beak: ['hooked', 'black'], eyeRing: 'yellow',
        marks: { vest: 'amber', hood: 'grey' },
    },
    meyers: {
        disc: 'palePink', body: ['stocky', 'brown', 'brown'], tail: ['short', 'cocoa'],
        beak: ['hooked', 'slate'], eyeRing: 'orange',
        marks: { belly: 'teal', forehead: 'yellow', shoulder: 'yellow' },
    },
    pionus: {
        disc: 'paleYellow', body: ['stocky', 'green', 'forest'], tail: ['short', 'red'],
        beak: ['hooked', 'black'], eyeRing: 'silver',
        marks: { vent: 'red', bib: 'blue', hood: 'blue' },
    },
    african_grey_congo: {
        disc: 'paleYellow', body: ['stocky', 'silver', 'grey'], tail: ['short', 'red'],
        beak: ['hooked', 'black'], eyeRing: 'yellow',
        marks: { bareFace: 'white', napeBars: 'grey', breastBars: 'grey' },
    },
    african_grey_timneh: {
        disc: 'paleGreen', body: ['stocky', 'grey', 'slate'], tail: ['short', 'maroon'],
        beak: ['hooked', 'horn', 'black'], eyeRing: 'cream',
        marks: { bareFace: 'white', napeBars: 'silver', breastBars: 'silver' },
    },
    eclectus: {
        disc: 'palePink', body: ['stocky', 'green', 'forest'], tail: ['short', 'forest'],
        beak: ['hooked', 'orange', 'black'], eyeRing: 'amber',
        marks: { flank: 'red', wingTip: 'blue' },
    },
    blue_fronted_amazon: {
        disc: 'paleViolet', body: ['stocky', 'green', 'forest'], tail: ['short', 'lime'],
        beak: ['hooked', 'black'],
        marks: { face: 'yellow', forehead: 'sky', shoulder: 'red' },
    },
    yellow_headed_amazon: {
        disc: 'paleBlue', body: ['stocky', 'green', 'forest'], tail: ['short', 'lime'],
        beak: ['hooked', 'horn'], eyeRing: 'white',
        marks: { hood: 'yellow', shoulder: 'red' },
    },
    galah: {
        disc: 'paleBlue', body: ['stocky', 'rose', 'grey'], tail: ['short', 'grey'],
        beak: ['hooked', 'cream'], crest: ['tuft', 'pink'],
        marks: { cap: 'pink' },
    },
    goffins_cockatoo: {
        disc: 'paleGreen', body: ['stocky', 'white', 'white'], tail: ['short', 'cream'],
        beak: ['hooked', 'silver'], crest: ['tuft', 'white'], eyeRing: 'paleBlue',
        marks: { lores: 'peach' },
    },
    umbrella_cockatoo: {
        disc: 'paleViolet', body: ['stocky', 'white', 'white'], tail: ['short', 'white'],
        beak: ['hooked', 'black'], crest: ['umbrella', 'white'], eyeRing: 'sky',
        marks: {},
    },
    sulphur_crested_cockatoo: {
        disc: 'paleBlue', body: ['stocky', 'white', 'white'], tail: ['short', 'yellow'],
        beak: ['hooked', 'black'], crest: ['curl', 'yellow'],
        marks: { cheek: 'paleYellow' },
    },
    blue_and_gold_macaw: {
        disc: 'palePink', body: ['slim', 'azure', 'azure'], tail: ['long', 'blue'],
        beak: ['huge', 'black'],
        marks: { front: 'amber', forehead: 'green', throat: 'black', bareFace: 'white', faceLines: 'ink', wingTip: 'blue' },
    },
    scarlet_macaw: {
        disc: 'paleBlue', body: ['slim', 'red', 'red'], tail: ['long', 'red'],
        beak: ['huge', 'cream', 'black'],
        marks: { bareFace: 'white', wingBand: 'yellow', wingTip: 'blue' },
    },
    green_winged_macaw: {
        disc: 'paleYellow', body: ['slim', 'red', 'red'], tail: ['long', 'maroon'],
        beak: ['huge', 'cream', 'black'],
        marks: { bareFace: 'white', faceLines: 'red', wingBand: 'green', wingTip: 'azure' },
    },
    rainbow_lorikeet: {
        disc: 'paleYellow', body: ['slim', 'green', 'green'], tail: ['long', 'forest'],
        beak: ['hooked', 'red'], eyeRing: 'coral',
        marks: { front: 'orange', belly: 'blue', hood: 'blue', collar: 'lime' },
    },
    canary: {
        disc: 'paleBlue', body: ['round', 'yellow', 'amber'], tail: ['perky', 'amber'],
        beak: ['cone', 'peach'],
        marks: {},
    },
    zebra_finch: {
        disc: 'paleGreen', body: ['round', 'silver', 'brown'], tail: ['perky', 'black'],
        beak: ['cone', 'red'],
        marks: { belly: 'white', flank: 'chestnut', cheek: 'orange', breastBars: 'ink', tear: 'ink' },
    },
    society_finch: {
        disc: 'paleBlue', body: ['round', 'white', 'brown'], tail: ['perky', 'cocoa'],
        beak: ['cone', 'silver'], eyeRing: 'fawn',
        marks: { bib: 'brown', hood: 'cocoa' },
    },
    gouldian_finch: {
        disc: 'palePink', body: ['round', 'green', 'green'], tail: ['perky', 'black'],
        beak: ['cone', 'cream'],
        marks: { front: 'violet', belly: 'yellow', mask: 'teal', face: 'red' },
    },
    java_sparrow: {
        disc: 'paleGreen', body: ['round', 'grey', 'grey'], tail: ['perky', 'black'],
        beak: ['cone', 'coral'], eyeRing: 'coral',
        marks: { belly: 'pink', hood: 'black', jowl: 'white' },
    },
    diamond_dove: {
        disc: 'paleYellow', body: ['dove', 'silver', 'grey'], tail: ['pin', 'slate'],
        beak: ['thin', 'slate'], eyeRing: 'coral',
        marks: { belly: 'white', wingSpots: 'white' },
    },
    ringneck_dove: {
        disc: 'paleBlue', body: ['dove', 'cream', 'fawn'], tail: ['fan', 'fawn'],
        beak: ['thin', 'slate'],
        marks: { halfCollar: 'ink' },
    },
    pigeon: {
        disc: 'palePink', body: ['dove', 'grey', 'silver'], tail: ['fan', 'slate'],
        beak: ['thin', 'slate'], eyeRing: 'orange',
        marks: { bib: 'violet', hood: 'teal', cap: 'grey', face: 'grey', twinBars: 'black' },
    },
    button_quail: {
        disc: 'paleGreen', body: ['ball', 'brown', 'brown'], tail: ['none', 'brown'],
        beak: ['thin', 'black'],
        marks: { front: 'steel', belly: 'chestnut', face: 'steel', throat: 'black', gorget: 'white', wingBars: 'cocoa' },
    },
    hill_mynah: {
        disc: 'paleYellow', body: ['round', 'black', 'black'], tail: ['fan', 'black'],
        beak: ['dagger', 'orange'], eyeRing: 'slate',
        marks: { wattle: 'yellow', wingTip: 'white' },
    },
};
