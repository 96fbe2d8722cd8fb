import { View } from 'react-native';

import { Button } from '../../components/Button';
import { themedStyles } from '../../components/theme/themedStyles';
import { radius, sizes, space } from '../../config/tokens';
import { inLeadIn } from '../../domain/drill/moves';
import { isSprint, type DrillSetup } from '../../domain/drill/run';
import { KEY_GAP } from './keypad/Key';
import { LeadIn } from './LeadIn';
import { PlayedQuestion } from './PlayedQuestion';
import type { DrillControls } from './useDrillControls';
import { useRun } from './useRun';
import { useSize } from './useSize';
import { WrittenQuestion } from './WrittenQuestion';

const CORNER_WIDTH = 84;
/** `maxFontSizeMultiplier` keeps each button within `CORNER_WIDTH`, clear of the operands. */
const cornerButton = { variant: 'quiet', compact: true, maxFontSizeMultiplier: 1.2 } as const;

interface Props {
  drill: DrillSetup;
  current: number;
  controls: DrillControls;
}

/** The card that holds the question. Its controls keep to the corners, so a column gets its full height. */
export function Stage({ drill, current, controls }: Props) {
  const styles = useStyles();
  const { size, onLayout } = useSize();
  const leadingIn = useRun(inLeadIn);
  const { questions, plan } = drill;
  const question = questions[current];
  const wide = { width: size.width - space.xl, height: size.height - 2 * sizes.target };
  const tall = { width: size.width - 2 * CORNER_WIDTH, height: size.height * 0.96 };

  return (
    <View onLayout={onLayout} style={styles.card}>
      {leadingIn || !question ? (
        <LeadIn drill={drill} />
      ) : (
        <>
          {!isSprint(drill) && (
            <View style={[styles.progress, { width: `${(100 * current) / questions.length}%` }]} />
          )}
          {plan.presentation.style === 'written' ? (
            <WrittenQuestion
              question={question}
              rooms={question.operands.length > 4 ? [wide, tall] : [wide]}
            />
          ) : (
            <PlayedQuestion
              key={current}
              question={question}
              presentation={plan.presentation}
              room={wide}
              covered={controls.prompt !== null}
            />
          )}
          <View style={[styles.corners, styles.foot]}>
            <Button
              {...cornerButton}
              icon="chevron-back"
              label="Back"
              disabled={current === 0}
              onPress={() => controls.press('back')}
            />
            <Button
              {...cornerButton}
              icon="play-skip-forward-outline"
              label="Skip"
              disabled={current === questions.length - 1}
              onPress={() => controls.press('skip')}
            />
          </View>
          {!isSprint(drill) && (
            <View style={[styles.corners, styles.head]}>
              <Button
                {...cornerButton}
                icon="grid-outline"
                label="All"
                spokenLabel="All sums"
                onPress={() => controls.ask('jump')}
              />
              <Button {...cornerButton} label="Submit" onPress={controls.submit} />
            </View>
          )}
        </>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  card: {
    flex: 1,
    margin: KEY_GAP / 2,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.band,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  progress: { position: 'absolute', top: 0, left: 0, height: 4, backgroundColor: colors.accent },
  corners: {
    position: 'absolute',
    left: 2,
    right: 2,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  head: { top: 2 },
  foot: { bottom: 2 },
}));
