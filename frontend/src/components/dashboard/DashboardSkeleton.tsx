import { useLayout } from '../../theme';
import { Skeleton, TwoColumns } from '../common';
import { RIGHT_COLUMN_RATIO } from './DashboardCards';

export function DashboardSkeleton() {
  const { isTablet } = useLayout();
  return (
    <TwoColumns
      rightRatio={RIGHT_COLUMN_RATIO}
      left={<Skeleton heights={[284, 100, 64, 112]} />}
      right={isTablet && <Skeleton heights={[244, 216, 112]} />}
    />
  );
}
