export * from './ObstaclePanel';
