// One `import()` target for both, so that the code they share stays out of the start-up bundle.
export { BackupScreen } from '@/screens/restore/BackupScreen';
export { RestoreScreen } from '@/screens/restore/RestoreScreen';
