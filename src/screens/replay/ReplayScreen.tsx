import { Page } from '../../components/layout/Page';
import { explainSlip } from '../../domain/abacus/explain';
import { isColumn } from '../../domain/questions/numbers';
import { useUser } from '../../store/hooks';
import type { CommonProps } from '../navigation/routes';
import { ColumnReplay } from './ColumnReplay';
import { WorkedReplay } from './WorkedReplay';

export function ReplayScreen({ navigation, route }: CommonProps<'Replay'>) {
  const { question, given } = route.params;
  const who = useUser().role === 'student' ? 'you' : 'they';
  const slip = explainSlip(question, given);
  const said = given === question.answer ? `${who} got it right` : `${who} said ${given}`;
  const header = {
    title: 'Step by step',
    subtitle: `Answer ${question.answer}${given === null ? '' : ` · ${said}`}`,
    onBack: navigation.goBack,
  };

  if (isColumn(question.operator))
    return <ColumnReplay header={header} question={question} slip={slip} />;
  return (
    <Page {...header}>
      <WorkedReplay question={question} slip={slip} />
    </Page>
  );
}
