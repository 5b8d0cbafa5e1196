import { Fragment } from 'react';

import type { NotificationPreference } from '../../../api/types';
import { RowGroup, SectionTitle } from '../../common';
import { NOTIFICATION_GROUPS } from './notificationGroups';
import { PreferenceRow } from './PreferenceRow';

type Props = { preferences: NotificationPreference[] };

export function PreferenceList({ preferences }: Props) {
  return NOTIFICATION_GROUPS.map(({ title, descriptions }) => (
    <Fragment key={title}>
      <SectionTitle>{title}</SectionTitle>
      <RowGroup>
        {Object.entries(descriptions).map(([eventType, description]) => {
          const preference = preferences.find(
            (candidate) => candidate.eventType === eventType,
          );
          return (
            preference && (
              <PreferenceRow
                key={eventType}
                preference={preference}
                description={description}
              />
            )
          );
        })}
      </RowGroup>
    </Fragment>
  ));
}
