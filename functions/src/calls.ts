import type { z } from 'zod';

import {
  requestSchemas,
  type CallName,
  type CallReply,
  type CheckedRequest,
} from '../../src/domain/contracts/calls';
import { refusalMessages } from '../../src/domain/contracts/refusals';
import { deleteAccount } from './accounts/deletion';
import { endOtherSignIns } from './accounts/signIns';
import { registerTeacher, renameTeacher } from './accounts/teachers';
import { submitAttempt } from './attempts/submit';
import { renewJoinCode } from './batches/codes';
import { createBatch, updateBatch } from './batches/settings';
import type { CallContext, Handler } from './core/context';
import { Refused } from './core/refused';
import { confirmCards, importStudents } from './rosters/importStudents';
import { previewRoster } from './rosters/previewRoster';
import { joinAnotherBatch, joinBatch } from './students/join';
import { resetStudentPassword } from './students/resetPassword';
import { moveStudent, removeStudent, renameStudent } from './students/roster';
import { closeTask } from './tasks/close';
import { publishTask } from './tasks/publish';

const schemas: { [Name in CallName]: z.ZodType<CheckedRequest<Name>> } = requestSchemas;

const handlers: { [Name in CallName]: Handler<Name> } = {
  registerTeacher,
  joinBatch,
  joinAnotherBatch,
  renameTeacher,
  endOtherSignIns,
  deleteAccount,
  serverTime: async ({ now }) => ({ now }),

  createBatch,
  updateBatch,
  renewJoinCode,
  renameStudent,
  removeStudent,
  moveStudent,
  resetStudentPassword,

  previewRoster,
  importStudents,
  confirmCards,

  publishTask,
  closeTask,
  submitAttempt,
};

/** Checks a request against its contract, then runs its handler. */
export async function runCall<Name extends CallName>(
  name: Name,
  context: CallContext,
  data: unknown,
): Promise<CallReply<Name>> {
  const checked = schemas[name].safeParse(data);
  if (!checked.success) throw new Refused('malformed', explain(checked.error));
  return handlers[name](context, checked.data);
}

/** A rule of our own has words for the user. For any other fault, name the field. */
function explain({ issues: [issue] }: z.ZodError): string {
  if (issue?.code === 'custom') return issue.message;
  const field = issue?.path.join('.').slice(0, 100);
  return field ? `${refusalMessages.malformed} (${field})` : refusalMessages.malformed;
}
