import { BulletList } from '../BulletList';

const ERASED_ITEMS = [
  'Its usage and event history are erased.',
  'Members and invitations are removed, and nobody gets its alerts.',
  'Remote access, Away Mode, pauses and watering times are turned off.',
];

const RETAINED_ITEMS = [
  'The hub keeps its devices and limits. Anyone with its claim code can set it up again.',
];

/** What releasing a hub erases and keeps. */
export function ReleaseEffects() {
  return (
    <>
      <BulletList items={ERASED_ITEMS} icon="close" iconColor="error" />
      <BulletList items={RETAINED_ITEMS} icon="check" iconColor="success" />
    </>
  );
}
