export { weakFormulas, type AnsweredQuestion } from './mastery/mastery';
export type { FormulaId, Lesson, Operation, Question, QuestionSettings } from './model/question';
export { generateQuestions } from './questions/generate';
