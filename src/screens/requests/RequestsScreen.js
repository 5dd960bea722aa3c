import { Screen } from '../../components/Screen';

export function RequestsScreen() {
  return <Screen title="Requests" />;
}
