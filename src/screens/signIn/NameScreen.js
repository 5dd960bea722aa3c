import { Screen } from '../../components/Screen';

export function NameScreen() {
  return <Screen title="Name" />;
}
