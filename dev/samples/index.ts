export * from './entities';
export * from './largeLibrary';
export * from './sampleLibrary';
export * from './storeSamples';
