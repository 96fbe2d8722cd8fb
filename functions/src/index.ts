import { callable, scheduled } from './endpoints';
import { runSchedule } from './schedule';

/** For calls whose work grows with a history or a class list. */
const unhurried = { timeoutSeconds: 300 };

export const registerTeacher = callable('registerTeacher');
export const joinBatch = callable('joinBatch');
export const joinAnotherBatch = callable('joinAnotherBatch');
export const renameTeacher = callable('renameTeacher');
export const endOtherSignIns = callable('endOtherSignIns');
export const deleteAccount = callable('deleteAccount', unhurried);
export const serverTime = callable('serverTime');

export const createBatch = callable('createBatch');
export const updateBatch = callable('updateBatch', unhurried);
export const renewJoinCode = callable('renewJoinCode');
export const renameStudent = callable('renameStudent');
export const removeStudent = callable('removeStudent');
export const moveStudent = callable('moveStudent', unhurried);
export const resetStudentPassword = callable('resetStudentPassword');

export const previewRoster = callable('previewRoster', { memory: '512MiB' });
export const importStudents = callable('importStudents');
export const confirmCards = callable('confirmCards');
export { readRoster } from './rosters/readRoster';

export const publishTask = callable('publishTask');
export const closeTask = callable('closeTask', unhurried);
export const submitAttempt = callable('submitAttempt');

export const schedule = scheduled('every 15 minutes', runSchedule);
