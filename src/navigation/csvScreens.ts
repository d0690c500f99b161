// One import() target for both, so that the CSV library they share stays out of the code loaded at start.
export { ExportScreen } from '@/screens/export/ExportScreen';
export { ImportScreen } from '@/screens/import/ImportScreen';
