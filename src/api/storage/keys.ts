/** Where things lie in storage. Keys are not sealed, so they hold only random ids. */
const accountPrefix = (uid: string) => `sumbeam/accounts/${uid}/`;

export const storageKeys = {
  devicePrefix: 'sumbeam/',
  accountPrefix,
  uploadPrefix: (uid: string) => `${accountPrefix(uid)}uploads/`,
};

/** Marks what the server can give again. It is dropped when anything else needs the room. */
export const CACHE = 'cache/';
