import { useNavigation } from '@react-navigation/native';

import { Button } from '../../components/Button';
import { Row } from '../../components/layout/Stack';
import type { Work } from '../../domain/model/attempt';
import { useStartDrill } from '../drill/useStartDrill';

/** Where a child goes from a drill just finished. */
export function ResultActions({ work }: { work: Work }) {
  const navigation = useNavigation();
  const { startPractice, starting } = useStartDrill();
  return (
    <Row>
      {work.origin.mode === 'free' && (
        <Button
          variant="secondary"
          icon="play"
          label="Go again"
          busy={starting}
          onPress={() => startPractice(work)}
          grow
        />
      )}
      <Button icon="checkmark" label="Done" onPress={navigation.goBack} grow />
    </Row>
  );
}
