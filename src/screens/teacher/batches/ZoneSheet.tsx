import { useState } from 'react';

import { deviceTimeZone } from '../../../api/timeZone';
import { EmptyState } from '../../../components/EmptyState';
import { SearchField } from '../../../components/forms/SearchField';
import { Sheet } from '../../../components/overlays/Sheet';
import { GroupRow, RowGroup } from '../../../components/RowGroup';
import { ShowMore } from '../../../components/ShowMore';
import { matching } from '../../../domain/search';
import { describeZone, zoneChoices } from '../../../domain/timeZones';

interface Props {
  onChoose: (timeZone: string) => void;
  onClose: () => void;
}

export function ZoneSheet({ onChoose, onClose }: Props) {
  const [search, setSearch] = useState('');
  const [zones] = useState(() => [
    { name: deviceTimeZone(), country: 'This device' },
    ...zoneChoices(),
  ]);
  const found = matching(zones, search, ({ name, country }) => `${country} ${describeZone(name)}`);

  return (
    <Sheet title="Time zone" onClose={onClose}>
      <SearchField label="Search by country" value={search} onChangeText={setSearch} />
      {found.length === 0 ? (
        <EmptyState
          compact
          icon="globe-outline"
          title="No such place"
          hint="Try the name of the country, in English."
        />
      ) : (
        <ShowMore items={found} atFirst={30} of="the time zones">
          {(shown) => (
            <RowGroup>
              {shown.map(({ name, country }) => (
                <GroupRow
                  key={country + name}
                  title={country}
                  hint={describeZone(name)}
                  onPress={() => {
                    onChoose(name);
                    onClose();
                  }}
                />
              ))}
            </RowGroup>
          )}
        </ShowMore>
      )}
    </Sheet>
  );
}
