import fc from 'fast-check';
import '../../src/utils/polyfills';

const DEFAULT_SEED = 1813;

fc.configureGlobal({seed: Number(process.env.TEST_SEED ?? DEFAULT_SEED)});
