import ads from './ads.json';
import backup from './backup.json';
import charts from './charts.json';
import common from './common.json';
import diary from './diary.json';
import files from './files.json';
import settings from './settings.json';
import gallery from './gallery.json';
import history from './history.json';
import species from './species.json';
import warnings from './warnings.json';

export const ENGLISH = {
    ...ads,
    ...backup,
    ...charts,
    ...common,
    ...diary,
    ...files,
    ...settings,
    ...gallery,
    ...history,
    ...species,
    ...warnings,
};
