import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { Grid } from '../../components/layout/Grid';
import { ListPage } from '../../components/layout/ListPage';
import { Page } from '../../components/layout/Page';
import { Loadable } from '../../components/Loadable';
import { Section } from '../../components/Section';
import { markWork } from '../../domain/scoring/marking';
import { useUser } from '../../store/hooks';
import type { CommonProps, CommonRoutes } from '../navigation/routes';
import { AnswerRow } from './AnswerRow';
import { Honours } from './Honours';
import { PointsCard } from './PointsCard';
import { ResultActions } from './ResultActions';
import { ResultHero } from './ResultHero';
import { HandInCard, ResultNotices } from './ResultStanding';
import { SectionsCard } from './SectionsCard';
import { useResult, type Result } from './useResult';
import { WeakAreaCard } from './WeakAreaCard';

export function ResultScreen({ route: { params } }: CommonProps<'Result'>) {
  return <ResultLoader key={params.attemptId} {...params} />;
}

function ResultLoader(params: CommonRoutes['Result']) {
  const navigation = useNavigation();
  const { result, source } = useResult(params.attemptId);
  if (result) return <ResultPage {...params} result={result} />;
  return (
    <Page title="Result" subtitle={params.studentName} onBack={navigation.goBack}>
      <Loadable source={source}>
        {() => <EmptyState icon="document-outline" title="This result is no longer there" />}
      </Loadable>
    </Page>
  );
}

function ResultPage({
  result,
  studentName,
  fresh = false,
}: CommonRoutes['Result'] & { result: Result }) {
  const navigation = useNavigation();
  const own = useUser().role === 'student';
  const { work, award } = result;
  const marks = useMemo(() => markWork(work), [work]);

  return (
    <ListPage
      title={studentName ?? 'Result'}
      subtitle={work.title}
      onBack={navigation.goBack}
      hero={<ResultHero result={result} marks={marks} own={own} fresh={fresh} />}
      footer={own && fresh && <ResultActions work={work} />}
      items={work.questions}
      keyOf={({ index }) => String(index)}
      renderItem={(question) => {
        const answer = work.answers[question.index];
        return answer && <AnswerRow question={question} answer={answer} own={own} />;
      }}
    >
      <ResultNotices result={result} own={own} />
      {award && <Honours award={award} correct={marks.correct} />}
      <Grid gap="md" minWidth={320} balanced>
        {!own && result.state === 'confirmed' && <HandInCard attempt={result.work} />}
        {award && (
          <PointsCard work={work} award={award} pending={result.state === 'waiting'} own={own} />
        )}
        {marks.missed.length > 0 && <WeakAreaCard work={work} own={own} />}
        {work.plan.sections.length > 1 && <SectionsCard plan={work.plan} marks={marks} />}
      </Grid>
      <Section title="Answers" hint="Tap a sum to see it worked out." />
    </ListPage>
  );
}
