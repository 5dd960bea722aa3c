import { Screen } from '../../components/Screen';

export function TopUpScreen() {
  return <Screen title="TopUp" />;
}
