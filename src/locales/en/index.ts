import common from './common.json';
import diary from './diary.json';
import species from './species.json';
import warnings from './warnings.json';

export const ENGLISH = {
    ...common,
    ...diary,
    ...species,
    ...warnings,
};
