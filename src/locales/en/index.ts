import charts from './charts.json';
import common from './common.json';
import diary from './diary.json';
import files from './files.json';
import settings from './settings.json';
import gallery from './gallery.json';
import species from './species.json';
import warnings from './warnings.json';

export const ENGLISH = {
    ...charts,
    ...common,
    ...diary,
    ...files,
    ...settings,
    ...gallery,
    ...species,
    ...warnings,
};
