import { useState } from 'react';

import { FactCards } from '../../components/FactCards';
import { Page } from '../../components/layout/Page';
import { GroupRow } from '../../components/RowGroup';
import { formatDate, formatNumber } from '../../domain/format';
import { useSession, useTeacher } from '../../store/hooks';
import { RenameSheet } from '../shared/RenameSheet';
import { AccountSettings } from './AccountSettings';

export function TeacherProfileScreen() {
  const { displayName, email, batchIds, createdAt } = useTeacher();
  const { call } = useSession();
  const [renaming, setRenaming] = useState(false);

  return (
    <Page
      title="Profile"
      narrow
      profile={{ name: displayName, caption: email, chips: [{ label: 'Teacher', hue: 'blue' }] }}
    >
      <FactCards
        facts={[
          { icon: 'people', hue: 'violet', label: 'Batches', value: formatNumber(batchIds.length) },
          { icon: 'calendar', hue: 'teal', label: 'Joined', value: formatDate(createdAt) },
        ]}
      />
      <AccountSettings>
        <GroupRow icon="person" hue="blue" title="Change name" onPress={() => setRenaming(true)} />
      </AccountSettings>
      {renaming && (
        <RenameSheet
          title="Change name"
          name={displayName}
          onSave={(name) => call('renameTeacher', { displayName: name })}
          onClose={() => setRenaming(false)}
        />
      )}
    </Page>
  );
}
