import { useNavigation } from '@react-navigation/native';
import Star from 'lucide-react-native/icons/star';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { useColors } from '../../hooks/useTheme';
import { MemberStatusBadge } from './MemberStatusBadge';

function MemberStanding({ member }) {
  const { t } = useTranslation('members');
  const colors = useColors();
  const { formatPercent, formatRating } = useFormat();
  const { status, avgRating, completionRate, isCompletionDropping } = member;

  if (status !== 'active') return <MemberStatusBadge status={status} />;
  if (completionRate === null) return <Badge tone="primary" label={t('row.new')} />;

  const rating = formatRating(avgRating);
  return (
    <Column align="flex-end">
      <Row gap="xs">
        <Icon icon={Star} size={13} fill={colors.text} />
        <Text variant="amount" accessibilityLabel={`${t('figures.rating')} ${rating}`}>
          {rating}
        </Text>
      </Row>
      <Row gap="xs">
        {isCompletionDropping && <Icon icon={TrendingDown} size={14} color="warning" />}
        <Text variant="caption" color={isCompletionDropping ? 'warning' : 'secondary'}>
          {t('row.completion', { rate: formatPercent(completionRate) })}
        </Text>
      </Row>
    </Column>
  );
}

/** The subtitle shows `attentionCause`, or else the figure of `sortOrder` that explains the order. */
export const MemberRow = memo(function MemberRow({ member, sortOrder, attentionCause }) {
  const { t } = useTranslation('members');
  const { formatBalance, formatDate, formatNumber } = useFormat();
  const navigation = useNavigation();

  function getFigureText() {
    if (attentionCause) {
      return t(`row.attention.${attentionCause}`, { date: formatDate(member.lastActiveAt) });
    }
    if (sortOrder === 'earnings') {
      return t('row.earned', { amount: formatBalance(member.earnedAmount) });
    }
    if (sortOrder === 'newest' || member.jobsCompleted === 0) {
      return t('row.joined', { date: formatDate(member.joinedAt) });
    }
    return t('jobCount', {
      count: member.jobsCompleted,
      number: formatNumber(member.jobsCompleted),
    });
  }

  return (
    <ListRow
      leading={
        <Avatar name={member.name} tone={member.status === 'active' ? undefined : 'neutral'} />
      }
      title={member.name}
      subtitle={`${t(`roles.${member.role}`)} · ${getFigureText()}`}
      trailing={<MemberStanding member={member} />}
      onPress={() => navigation.navigate('MemberDetail', { memberId: member.id })}
    />
  );
});
