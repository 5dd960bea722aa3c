import { Screen } from '../../components/Screen';

export function ReliabilityScreen() {
  return <Screen title="Reliability" />;
}
