import { Avatar } from '../../components/Avatar';
import { Column, Row } from '../../components/Layout';
import { SkeletonBlock } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { RADII } from '../../constants/theme';

const AVATAR_SIZE = 56;

/** The name of a member or applicant. `badge` wraps below the subtitle when space is short. */
export function PersonHeader({ name, subtitle, tone, badge }) {
  return (
    <Row gap="md">
      <Avatar name={name} tone={tone} size={AVATAR_SIZE} />
      <Column isFlexible>
        <Text role="heading" variant="heading">
          {name}
        </Text>
        <Row isWrapping gap="xs" justify="space-between">
          <Text variant="caption" color="secondary">
            {subtitle}
          </Text>
          {badge}
        </Row>
      </Column>
    </Row>
  );
}

export function PersonHeaderSkeleton() {
  return (
    <Row gap="md">
      <SkeletonBlock width={AVATAR_SIZE} height={AVATAR_SIZE} radius={RADII.button} />
      <Column isFlexible gap="sm">
        <SkeletonBlock width="55%" height={16} />
        <SkeletonBlock width="75%" height={10} />
      </Column>
    </Row>
  );
}
