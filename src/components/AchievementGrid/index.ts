export * from './AchievementGrid';
