// One import target: were the two loaded apart, the chart code that they share would be loaded at start.
export { ChartsScreen } from '@/screens/charts/ChartsScreen';
export { VetSummaryScreen } from '@/screens/summary/VetSummaryScreen';
