import { useRoute } from '@react-navigation/native';

import { EventDetail } from '../components/events/EventDetail';
import type { RouteOf } from '../navigation/types';

export function EventDetailScreen() {
  const { event } = useRoute<RouteOf<'EventDetail'>>().params;
  return <EventDetail event={event} />;
}
