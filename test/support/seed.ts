import fc from 'fast-check';

// Property tests are repeatable. SEED=<number> explores other cases.
fc.configureGlobal({ seed: Number(process.env.SEED ?? 20_270_107) });
