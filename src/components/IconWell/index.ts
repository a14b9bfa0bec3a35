export * from './IconWell';
