// One `import()` target, so that the parts they share stay out of the start-up bundle.
export { ArticleScreen } from '@/screens/guide/ArticleScreen';
export { GuideScreen } from '@/screens/guide/GuideScreen';
export { SpeciesScreen } from '@/screens/guide/SpeciesScreen';
