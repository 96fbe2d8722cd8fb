/** The `demo-` prefix tells every Firebase tool that no real project stands behind this one. */
export const projectId = 'demo-sumbeam';

export const loopback = '127.0.0.1';

/** One number places a whole copy, so that several run side by side. The app's port is the base. */
export function portsFrom(base: number) {
  return {
    app: base,
    auth: base + 1,
    firestore: base + 2,
    functions: base + 3,
    firestoreWebsocket: base + 4,
    hub: base + 5,
    logging: base + 6,
    eventarc: base + 7,
    tasks: base + 8,
  };
}

export type Ports = ReturnType<typeof portsFrom>;
