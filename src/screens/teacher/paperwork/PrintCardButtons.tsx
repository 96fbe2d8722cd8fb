import type { LoginCard } from '../../../domain/enrolling';
import { loginCardsPrintout } from '../../../domain/printing/loginCards';
import { PrintButtons } from './PrintButtons';

/** Replaces a lost card, straight after a password reset. */
export function PrintCardButtons({ batchName, card }: { batchName: string; card: LoginCard }) {
  return <PrintButtons what="login card" make={() => loginCardsPrintout(batchName, [card])} />;
}
