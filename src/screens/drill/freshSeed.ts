export const freshSeed = () => Math.floor(Math.random() * 2 ** 31);
