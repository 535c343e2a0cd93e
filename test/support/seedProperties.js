import fc from 'fast-check';

// A fixed seed makes failures repeatable; set PROPERTY_SEED to explore others.
fc.configureGlobal({ seed: Number(process.env.PROPERTY_SEED ?? 1789) });
