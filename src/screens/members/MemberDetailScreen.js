import { Screen } from '../../components/Screen';

export function MemberDetailScreen() {
  return <Screen title="MemberDetail" />;
}
