export * from './LevelMeter';
