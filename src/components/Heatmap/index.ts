export * from './Heatmap';
