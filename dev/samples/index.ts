export * from './entities';
export * from './storeSamples';
