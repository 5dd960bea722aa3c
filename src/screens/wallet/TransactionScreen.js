import { Screen } from '../../components/Screen';

export function TransactionScreen() {
  return <Screen title="Transaction" />;
}
