import { Row, Stack } from '../../../components/layout/Stack';
import { Text } from '../../../components/Text';
import { formatPace, formatPercent } from '../../../domain/format';
import type { TaskResult } from '../../../domain/model/attempt';
import { sectionFigures } from '../../../domain/tasks/report';

const headings = ['Section', 'Reached', 'Right', 'Pace'];

/** A paper section by section, and then whole: one student's, or the mean of several. */
export function SectionTable({ results }: { results: TaskResult[] }) {
  const { sections, whole } = sectionFigures(results);
  const rows = [...sections, whole].map((figures, at) => [
    figures === whole ? 'All' : String(at + 1),
    `${Math.round(figures.reached)}/${figures.total}`,
    formatPercent(figures.accuracy),
    formatPace(figures.msPerQuestion),
  ]);
  return (
    <Stack gap="xs">
      {[headings, ...rows].map((cells, row) => (
        <Row key={cells[0]} gap="none" accessible>
          {cells.map((cell, column) => (
            <Text
              key={headings[column]}
              grow
              tabular
              bold={row === rows.length}
              variant={row === 0 ? 'caption' : 'small'}
              tone={row === 0 ? 'secondary' : 'text'}
              align={column === 0 ? 'left' : 'right'}
            >
              {cell}
            </Text>
          ))}
        </Row>
      ))}
    </Stack>
  );
}
