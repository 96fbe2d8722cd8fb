import { httpsCallable, type Functions } from 'firebase/functions';

import type { CallName, CallReply, CallRequest } from '../../domain/contracts/calls';
import type { Call } from '../backend';
import { REQUEST_TIMEOUT_MS } from '../timeout';
import { request } from './failures';

/** These work through a whole history, and a slow answer does not mean a dead connection. */
const longCalls: CallName[] = ['deleteAccount', 'moveStudent'];

export function caller(functions: Functions): Call {
  return <Name extends CallName>(name: Name, data: CallRequest<Name>) => {
    const timeout = longCalls.includes(name) ? 4 * REQUEST_TIMEOUT_MS : REQUEST_TIMEOUT_MS;
    const send = httpsCallable<unknown, CallReply<Name>>(functions, name, { timeout });
    // The SDK would send an undefined field as null, which is not the same as leaving it out.
    const payload: unknown = JSON.parse(JSON.stringify(data));
    return request(async () => (await send(payload)).data, timeout);
  };
}
