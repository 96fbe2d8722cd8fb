import { configureGlobal } from 'fast-check';

// A fixed seed makes every run try the same cases. SUMBEAM_SEED explores others.
configureGlobal({ seed: Number(process.env.SUMBEAM_SEED ?? 1) });
