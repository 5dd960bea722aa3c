import { Screen } from '../../components/Screen';

export function WithdrawScreen() {
  return <Screen title="Withdraw" />;
}
