// One `import()` target for both, so that what they share stays out of the start-up bundle.
export { GalleryScreen } from '@/screens/gallery/GalleryScreen';
export { PhotoDetailScreen } from '@/screens/gallery/PhotoDetailScreen';
