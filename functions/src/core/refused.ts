import { refusalMessages, type Refusal } from '../../../src/domain/contracts/refusals';

/** A call turned down on purpose. Its message is shown to the user. */
export class Refused extends Error {
  readonly refusal: Refusal;

  constructor(refusal: Refusal, message: string = refusalMessages[refusal]) {
    super(message);
    this.name = 'Refused';
    this.refusal = refusal;
  }
}
