import { Screen } from '../../components/Screen';

export function PayoutAccountScreen() {
  return <Screen title="PayoutAccount" />;
}
